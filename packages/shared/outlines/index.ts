export { readCourseCode } from './course-code';
export { guessField, tableOutline } from './outline';
