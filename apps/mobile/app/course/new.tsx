export { CourseEditScreen as default } from '@/features/courses/CourseEditScreen';
