export { CourseScreen as default } from '@/features/courses/CourseScreen';
