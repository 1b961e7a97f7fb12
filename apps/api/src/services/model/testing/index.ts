export { SAMPLE_NOTES } from './sample-notes';
export { startStandInModel, type Misbehaviour, type StandInModel, type StandInOptions } from './stand-in-model';
