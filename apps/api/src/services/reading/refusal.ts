import { countOf } from '@pilfer/shared/basics';
import { LIMITS, type Refusal } from '@pilfer/shared/schemas';

export class RefusedFile extends Error {
  override readonly name = 'RefusedFile';

  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

export const MOST_PIXELS = 110_000_000;

const refuse = (code: Refusal['code'], message: string) => new RefusedFile({ code, message });
const megabytes = (bytes: number) => `${Math.ceil((bytes / 2 ** 20) * 10) / 10} MB`;

/** Every reason for not reading a file, each with what to do about it. */
export const refusals = {
  empty: () => refuse('unreadable', 'This file is empty. Save or download it again, then add it.'),
  unknownKind: () =>
    refuse(
      'unreadable',
      'This is not really a PDF or a photo (JPEG, PNG, WebP or HEIC). Export it as a PDF, or paste its text.',
    ),
  mixedKinds: () => refuse('unreadable', 'A PDF cannot share a material with other files. Add each PDF by itself.'),
  damagedPdf: () => refuse('unreadable', 'This PDF is damaged. Download or export it again, then add it.'),
  damagedImage: () => refuse('unreadable', 'This photo is damaged. Take or save it again, then add it.'),
  tooComplex: () =>
    refuse('unreadable', 'This file is too complex to read. Print it to a new PDF and add that, or paste its text.'),
  tooSlow: () => refuse('unreadable', 'Reading this took too long. Try again, or add fewer pages at a time.'),
  password: () => refuse('password', 'This PDF needs a password. Open it, save a copy without one, and add that copy.'),
  tooManyPages: (pages: number) =>
    refuse(
      'too-many-pages',
      `This has ${countOf(pages, 'page')}, ${pages - LIMITS.pages} over the limit of ${LIMITS.pages}. Split it and add each part.`,
    ),
  tooManyBytes: (bytes: number) =>
    refuse(
      'too-large',
      `This file is ${megabytes(bytes)}, ${megabytes(bytes - LIMITS.fileBytes)} over the limit of ${megabytes(LIMITS.fileBytes)}. Compress or split it, then add it again.`,
    ),
  tooManyPixels: (width: number, height: number) =>
    refuse(
      'too-large',
      `This image is ${width} by ${height} pixels, ${countOf(Math.ceil((width * height - MOST_PIXELS) / 1e6), 'megapixel')} over the limit of ${MOST_PIXELS / 1e6}. Save a smaller copy and add that.`,
    ),
  tooMuchText: (characters: number) =>
    refuse(
      'too-large',
      `This has ${countOf(characters - LIMITS.notesChars, 'character')} more than one material can hold. Split it and add each part.`,
    ),
  noText: () =>
    refuse('no-text', 'No text was found. Take the photo again, closer and in good light, or paste the text instead.'),
  noTextInPdf: () => refuse('no-text', 'No text was found in this PDF. Add a clearer copy, or paste the text instead.'),
};

/** Says which of several photos a refusal is about. */
export const onPage = (page: number, { refusal }: RefusedFile): RefusedFile =>
  refuse(refusal.code, `Page ${page}: ${refusal.message}`);
