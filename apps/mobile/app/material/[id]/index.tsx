export { MaterialScreen as default } from '@/features/materials/MaterialScreen';
