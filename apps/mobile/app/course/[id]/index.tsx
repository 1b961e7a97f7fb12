export { CourseOverviewScreen as default } from '@/features/courses/CourseOverviewScreen';
