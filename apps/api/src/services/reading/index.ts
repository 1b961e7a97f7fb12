export { createReader, type InputFile, type Reader, type Reading, type ReadOptions } from './reader';
export { RefusedFile } from './refusal';
