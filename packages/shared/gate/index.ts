export { createGate, type Gate, type Verdict } from './gate';
export { keyTextsOf } from './parts';
export { pastedTextProblem } from './pasted';
export { revealsAnswer } from './reveals';
