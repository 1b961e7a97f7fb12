export { PasteScreen as default } from '@/features/materials/PasteScreen';
