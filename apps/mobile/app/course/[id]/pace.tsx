export { PaceScreen as default } from '@/features/pace/PaceScreen';
