import { clip, heightOf, wholeOf, widthOf, type Rect } from '../geometry';
import { refusals } from '../refusal';
import { viewOf, withDocument, withPage } from './engine';

/** Rows of pixels from the top left, `channels` bytes each. */
export type Raster = { data: Uint8Array; width: number; height: number; channels: 1 | 3 | 4 };
export type PagePart = { page: number; turns?: number; frame?: Rect };

const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;

/** Draws a page, or the part in `frame`, with its long edge at `edge` pixels. */
export function renderPage(bytes: Uint8Array, { page, turns = 0, frame }: PagePart, edge: number): Promise<Raster> {
  return withDocument(bytes, (engine, document) =>
    withPage(engine, document, page, (handle) => {
      const { call } = engine;
      const view = viewOf(engine, handle, turns);
      const part = clip(frame ?? wholeOf(view), wholeOf(view));
      const scale = edge / Math.max(widthOf(part), heightOf(part));
      const pixels = (points: number) => Math.round(points * scale);
      const [width, height] = [Math.max(1, pixels(widthOf(part))), Math.max(1, pixels(heightOf(part)))];
      const bitmap = call.FPDFBitmap_Create(width, height, 1);
      if (!bitmap) throw refusals.tooComplex();
      call.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      const placement = [-part.left, -part.top, view.width, view.height].map(pixels);
      call.FPDF_RenderPageBitmap(bitmap, handle, ...placement, turns, WITH_ANNOTATIONS | RED_FIRST);
      const start = call.FPDFBitmap_GetBuffer(bitmap);
      const data = new Uint8Array(call.memory.buffer, start, width * height * 4).slice();
      call.FPDFBitmap_Destroy(bitmap);
      return { data, width, height, channels: 4 };
    }),
  );
}
