export { sentencesOf, type CitableSentence } from './layout/sentences';
export { writeQuestions, type WriterOptions, type Written } from './write';
