export { ScanScreen as default } from '@/features/materials/ScanScreen';
