export {
  DIAGRAM_LABELS,
  diagramPage,
  labelledDiagram,
  passwordPdf,
  photoOf,
  scannedPdf,
  textPage,
  textPdf,
} from './fixtures';
export { drawText, pdfOf, type PageSpec } from './pdf-writer';
