import { fingerprintOfBytes, fingerprintOfText } from '@/lib/fingerprint';
import { bytesAt } from '@/lib/localFile';
import { fitPhoto, type Photo, type Picked } from '@/lib/picking';
import { checkPdf, checkPhotos, checkSize } from './fileChecks';

/** The checked files of one material, in page order. */
type Prepared = { files: Picked[]; fingerprint: string };

export async function preparePdf(file: Picked): Promise<Prepared> {
  if (file.size !== undefined) checkSize(file.size);
  const bytes = await bytesAt(file.uri);
  checkSize(bytes.length);
  checkPdf(bytes);
  return { files: [file], fingerprint: await fingerprintOfBytes(bytes) };
}

/** Takes one photo at a time, as each fills tens of megabytes once decoded. */
export async function preparePhotos(photos: (Photo & { turns?: number })[]): Promise<Prepared> {
  checkPhotos(photos);
  const files: Picked[] = [];
  let hashes = '';
  for (const photo of photos) {
    const fitted = await fitPhoto(photo, photo.turns).catch((cause: unknown) => {
      throw new Error(`Photo ${files.length + 1} could not be opened. Take or save it again.`, { cause });
    });
    const bytes = await bytesAt(fitted.uri);
    checkSize(bytes.length);
    files.push(fitted);
    hashes += await fingerprintOfBytes(bytes);
  }
  return { files, fingerprint: await fingerprintOfText(hashes) };
}
