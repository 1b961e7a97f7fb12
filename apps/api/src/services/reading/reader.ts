import { setMaxListeners } from 'node:events';
import { availableParallelism } from 'node:os';
import { sum } from '@pilfer/shared/basics';
import { LIMITS, type Figure, type NotePage, type Picture } from '@pilfer/shared/schemas';
import { fileKind } from './file-kind';
import type { FoundFigure, ScannedPage, StoredImage } from './image/tasks';
import { onPage, RefusedFile, refusals } from './refusal';
import { WorkerPool } from './workers/pool';

export type InputFile = { name: string; bytes: Uint8Array };
export type ReadOptions = { signal?: AbortSignal; onProgress?(pagesRead: number, pageCount: number): void };
export type Reading = {
  /** Pages keep their numbers. Blank pages and the earlier steps of a slide are left out. */
  pages: NotePage[];
  figures: Figure[];
  /** One for each page that needs review. */
  pageImages: { page: number; image: Picture }[];
  /** The bytes of every picture, by key. */
  images: Record<string, Uint8Array>;
  needsReview: boolean;
};
export type Reader = {
  /** Reads one PDF, or images in page order. Throws `RefusedFile`, or the signal's reason. */
  read(files: InputFile[], options?: ReadOptions): Promise<Reading>;
  close(): Promise<void>;
};

const DEFAULT_TIME_LIMIT_MS = 10 * 60_000;
/** With a third, the server and its database would pass 1.5 GB. */
const MOST_PIXEL_WORKERS = 2;

type Job = { text: WorkerPool; pixels: WorkerPool; signal: AbortSignal; onProgress: ReadOptions['onProgress'] };
type Parts = { pages: NotePage[]; scans: ScannedPage[]; figures: FoundFigure[] };

export function createReader({ timeLimitMs = DEFAULT_TIME_LIMIT_MS }: { timeLimitMs?: number } = {}): Reader {
  const text = new WorkerPool(2);
  const pixels = new WorkerPool(Math.min(availableParallelism(), MOST_PIXEL_WORKERS));
  const reads = new Set<AbortController>();
  let closed = false;

  return {
    async read(files, { signal, onProgress } = {}) {
      if (closed) throw new Error('The reader is closed.');
      signal?.throwIfAborted();
      const pdf = checkFiles(files);
      const read = new AbortController();
      setMaxListeners(0, read.signal);
      const abort = () => read.abort(signal?.reason);
      const stopped = new Promise<never>((_, reject) => (read.signal.onabort = () => reject(read.signal.reason)));
      const timer = setTimeout(() => read.abort(refusals.tooSlow()), timeLimitMs);
      signal?.addEventListener('abort', abort);
      reads.add(read);
      try {
        const job = { text, pixels, signal: read.signal, onProgress };
        const reading = assemble(await Promise.race([stopped, pdf ? readPdf(pdf, job) : readPhotos(files, job)]));
        if (!reading.pages.length) throw pdf ? refusals.noTextInPdf() : refusals.noText();
        return reading;
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
        reads.delete(read);
        // One refused page ends the work on the others.
        read.abort();
      }
    },

    async close() {
      closed = true;
      for (const read of reads) read.abort(new Error('The reader is closed.'));
      await Promise.all([text.close(), pixels.close()]);
    },
  };
}

/** Makes the checks that need no decoding, and returns the PDF if that is what the files are. */
function checkFiles(files: InputFile[]): Uint8Array | undefined {
  if (!files.length) throw refusals.empty();
  if (files.length > LIMITS.pages) throw refusals.tooManyPages(files.length);
  files.forEach(({ bytes }, index) => {
    const refused = faultOf(bytes);
    if (refused) throw files.length > 1 ? onPage(index + 1, refused) : refused;
  });
  const pdf = files.find(({ bytes }) => fileKind(bytes) === 'pdf');
  if (pdf && files.length > 1) throw refusals.mixedKinds();
  return pdf?.bytes;
}

function faultOf(bytes: Uint8Array): RefusedFile | null {
  if (!bytes.length) return refusals.empty();
  if (bytes.length > LIMITS.fileBytes) return refusals.tooManyBytes(bytes.length);
  return fileKind(bytes) ? null : refusals.unknownKind();
}

function withProgress(scans: Promise<ScannedPage>[], pageCount: number, { onProgress, signal }: Job) {
  let pagesRead = pageCount - scans.length;
  const counted = scans.map(async (pending) => {
    const scan = await pending;
    if (!signal.aborted) onProgress?.(++pagesRead, pageCount);
    return scan;
  });
  onProgress?.(pagesRead, pageCount);
  return Promise.all(counted);
}

async function readPhotos(files: InputFile[], job: Job): Promise<Parts> {
  const pending = files.map(({ bytes }, index) =>
    job.pixels.run('photo', { bytes, page: index + 1 }, job.signal).catch((error: unknown) => {
      throw error instanceof RefusedFile && files.length > 1 ? onPage(index + 1, error) : error;
    }),
  );
  const scans = await withProgress(pending, files.length, job);
  const sheets = scans.map((scan) => scan.sheet);
  return { pages: await job.text.run('compose', sheets, job.signal), scans, figures: [] };
}

async function readPdf(bytes: Uint8Array, job: Job): Promise<Parts> {
  const { text, pixels, signal } = job;
  const first = await text.run('pdfText', { bytes }, signal);
  // A figure that cannot be read is no reason to refuse the text around it.
  const [scans, figures] = await Promise.all([
    withProgress(
      first.scans.map((scan) => pixels.run('pdfScan', { bytes, ...scan }, signal)),
      first.pageCount,
      job,
    ),
    Promise.all(
      first.figures.map((figure) =>
        (figure.labels ? text : pixels).run('pdfFigure', { bytes, ...figure }, signal).catch(() => []),
      ),
    ),
  ]);
  const scanned = scans
    .map((scan) => scan.sheet)
    .filter((sheet) => sheet.runs.length || sheet.labels.length || sheet.needsReview);
  const { pages } = scanned.length ? await text.run('pdfText', { bytes, scanned }, signal) : first;
  return { pages, scans, figures: figures.flat() };
}

function assemble({ pages, scans, figures }: Parts): Reading {
  const characters = sum(pages.map((page) => page.text.length));
  if (characters > LIMITS.notesChars) throw refusals.tooMuchText(characters);
  const images: Reading['images'] = {};
  const store = (name: string, { bytes, width, height }: StoredImage): Picture => {
    images[`${name}.jpg`] = bytes;
    return { key: `${name}.jpg`, width, height };
  };
  return {
    pages,
    figures: [...figures, ...scans.flatMap((scan) => scan.figures)]
      .sort((a, b) => a.page - b.page)
      .map(({ page, image, labels }, index) => ({ page, image: store(`figure-${index + 1}`, image), labels })),
    pageImages: scans.flatMap(({ sheet, image }) =>
      image ? [{ page: sheet.number, image: store(`page-${sheet.number}`, image) }] : [],
    ),
    images,
    needsReview: pages.some((page) => page.needsReview),
  };
}
