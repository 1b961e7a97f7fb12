export type FileKind = 'pdf' | 'image' | 'heic';

/** Tells a file's kind by its first bytes, so that no decoder sees a format that the app does not take. */
export function fileKind(bytes: Uint8Array): FileKind | null {
  const start = Buffer.from(bytes.subarray(0, 1024)).toString('latin1');
  if (/^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(start)) return 'image';
  if (/^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s.test(start)) return 'heic';
  return /%PDF-\d/.test(start) ? 'pdf' : null;
}
