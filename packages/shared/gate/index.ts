export { createGate, type Gate, type Verdict } from './gate';
export { choiceOf, keyTextsOf } from './parts';
export { pastedTextProblem } from './pasted';
export { revealsAnswer } from './reveals';
export { BLANK, holdsPhrase, rootsOf, shareIn } from './words';
