export { createModel, type Model, type ModelSettings } from './client/model';
export { ModelFailure } from './failure';
export { draftOutline } from './outline';
export { modelDrafts, type ModelDrafts } from './questions/drafts';
export { runModel } from './questions/run';
export { transcribePage } from './transcribe';
