export { ScheduleScreen as default } from '@/features/lock/ScheduleScreen';
