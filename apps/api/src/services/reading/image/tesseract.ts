import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { Raster } from '../pdf/render';

export type Language = 'eng' | 'fra' | 'deu' | 'spa';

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
  });
  engines.set(language, engine);
  return engine;
}

/** Reads dark text on white from a grey image. */
export async function recognise(grey: Raster, language: Language, mode: 'line' | 'page'): Promise<Tesseract.Line[]> {
  const engine = await engineFor(language);
  const portableGreymap = Buffer.concat([Buffer.from(`P5 ${grey.width} ${grey.height} 255\n`), grey.data]);
  const settings: Partial<Tesseract.RecognizeOptions & Tesseract.WorkerParams> = {
    tessedit_pageseg_mode: mode === 'line' ? Tesseract.PSM.RAW_LINE : Tesseract.PSM.AUTO,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  };
  const { data } = await engine.recognize(portableGreymap, settings, { blocks: true, text: false });
  return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
}
