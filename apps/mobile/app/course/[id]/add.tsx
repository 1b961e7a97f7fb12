export { AddMaterialScreen as default } from '@/features/materials/AddMaterialScreen';
