export { sentencesOf, type CitableSentence } from './layout/sentences';
export { prepareWriter, writeQuestions, type WriterOptions, type Written } from './write';
