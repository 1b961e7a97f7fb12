import type { Refusal } from '@pilfer/shared/schemas';
import { composePages } from '../layout/compose';
import { withoutFurniture } from '../layout/furniture';
import { readPdfText, type PdfText } from '../pdf/document';
import { RefusedFile } from '../refusal';
import type { Sheet } from '../sheet';

// A worker that only ever reads PDF text does not pay for the image libraries.
const pixels = () => import('../image/tasks');
type PixelInput<Name extends keyof Awaited<ReturnType<typeof pixels>>> = Parameters<
  Awaited<ReturnType<typeof pixels>>[Name]
>[0];

const tasks = {
  pdfText: ({ bytes, scanned }: { bytes: Uint8Array; scanned?: Sheet[] }): Promise<PdfText> =>
    readPdfText(bytes, scanned),
  compose: async (sheets: Sheet[]) => composePages(withoutFurniture(sheets)),
  photo: async (input: PixelInput<'readPhoto'>) => (await pixels()).readPhoto(input),
  pdfScan: async (input: PixelInput<'readPdfScan'>) => (await pixels()).readPdfScan(input),
  pdfFigure: async (input: PixelInput<'readPdfFigure'>) => (await pixels()).readPdfFigure(input),
};

export type Tasks = typeof tasks;
type Outcome = { result: unknown } | { refusal: Refusal } | { fault: string };
export type Reply = Outcome & { rss: number };

async function perform(name: keyof Tasks, input: never): Promise<Outcome> {
  try {
    return { result: await tasks[name](input) };
  } catch (error) {
    if (error instanceof RefusedFile) return { refusal: error.refusal };
    // A trap leaves the library's memory in no known state. Dying tells the pool that the file was too much.
    if (error instanceof Error && error.name === 'RuntimeError') process.exit(2);
    return { fault: error instanceof Error ? (error.stack ?? error.message) : String(error) };
  }
}

process.on('message', async ({ name, input }: { name: keyof Tasks; input: never }) => {
  process.send?.({ ...(await perform(name, input)), rss: process.memoryUsage.rss() } satisfies Reply);
});
process.on('disconnect', () => process.exit());
