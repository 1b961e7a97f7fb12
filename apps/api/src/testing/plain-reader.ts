import { setTimeout as sleep } from 'node:timers/promises';
import { writeQuestions } from '@pilfer/shared/writer';
import type { Reader, ReadOptions } from '../services/reading';
import type { StarterWriter } from '../services/starter/writer';
import type { TestFile } from './student';

export const textFile = (text: string): TestFile => ({ name: 'notes.txt', bytes: Buffer.from(text) });

/** Reads each file as a page of plain text, after `before`. For tests of the jobs around the reading. */
export function plainReader(before: (text: string, options: ReadOptions) => unknown = () => sleep(0)): Reader {
  return {
    async read(files, options = {}) {
      const pages = files.map(({ bytes }, index) => ({ number: index + 1, text: Buffer.from(bytes).toString() }));
      await before(pages[0]?.text ?? '', options);
      return { pages, figures: [], pageImages: [], images: {}, needsReview: false };
    },
    close: async () => {},
  };
}

/** The built-in writer without its thread, which is slow to start. */
export const inlineWriter: StarterWriter = {
  warmUp() {},
  write: async ({ pages }) => ({ questions: (await writeQuestions(pages)).questions, labels: [] }),
  close: async () => {},
};
