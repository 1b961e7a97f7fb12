import sharp from 'sharp';
import { photoOf, wrap } from './fixtures';
import { drawText } from './pdf-writer';

/** Makes a clean page look photographed: bent, half in shadow, out of focus, and turned by `angle` on a dark desk. */
export async function onDesk(page: Uint8Array, angle: number): Promise<Buffer> {
  const { data, info } = await sharp(page).toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const bent = new Uint8Array(data.length);
  for (let x = 0; x < width; x++) {
    const sag = Math.round(Math.sin((x / width) * Math.PI) * 30);
    for (let y = 0; y < height; y++)
      bent[y * width + x] = (data[(y - sag) * width + x] ?? 255) * (x + y / 3 < width / 2 ? 0.5 : 0.9);
  }
  const raw = { width, height, channels: 1 } as const;
  return sharp(bent, { raw }).rotate(angle, { background: '#403020' }).blur(0.8).jpeg({ quality: 75 }).toBuffer();
}

/** Stands in for handwriting: each letter leans and sits in its own way. */
export function scrawl(text: string): Promise<Buffer> {
  const letters = wrap(text, 40).flatMap((line, row) =>
    [...line].map((letter, at) => {
      const [lean, tilt] = [Math.sin(at * 7 + row) * 0.8, Math.cos(at * 5 + row) * 0.45].map((value) =>
        value.toFixed(2),
      );
      return `q 1 ${tilt} ${lean} 1 ${60 + at * 9} ${700 - row * 34} cm ${drawText(letter, 0, 0, 18, 'serif')}Q\n`;
    }),
  );
  return photoOf({ content: letters.join('') });
}
