export { extractTextFromImage as recogniseLines } from 'expo-text-extractor';
