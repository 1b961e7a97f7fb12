export { TextScreen as default } from '@/features/materials/TextScreen';
