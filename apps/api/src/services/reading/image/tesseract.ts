import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { Raster } from '../pdf/render';
import type { Language } from './language';

const engines = new Map<Language, Promise<Tesseract.Worker>>();

async function engineFor(language: Language): Promise<Tesseract.Worker> {
  const running = engines.get(language);
  if (running) return running;
  // Each engine holds about 70 MB, so English has at most one other beside it.
  for (const [other, engine] of engines) {
    if (other === 'eng' || language === 'eng') continue;
    engines.delete(other);
    await (await engine).terminate();
  }
  const data = dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}`));
  const engine = Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler the library throws outside the promise, which it rejects as well.
    errorHandler: () => {},
  }).then(async (worker) => {
    await worker.setParameters({
      tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE,
      tessedit_do_invert: '0',
      user_defined_dpi: '300',
    });
    return worker;
  });
  engines.set(language, engine);
  return engine;
}

export type ReadWord = { text: string; confidence: number; from: number; to: number };

/** Reads one straight line of dark text on white. Confidence runs from 0 to 100. */
export async function recognise(line: Raster, language: Language): Promise<ReadWord[]> {
  const engine = await engineFor(language);
  const portableGreymap = Buffer.concat([Buffer.from(`P5 ${line.width} ${line.height} 255\n`), line.data]);
  const { data } = await engine.recognize(portableGreymap, {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines.flatMap((found) => found.words)))
    .map(({ text, confidence, bbox }) => ({
      text: text.replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC')).trim(),
      confidence,
      from: bbox.x0,
      to: bbox.x1,
    }))
    .filter((word) => word.text);
}
