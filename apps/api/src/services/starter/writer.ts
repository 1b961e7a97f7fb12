import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Draft, Figure, NotePage } from '@pilfer/shared/schemas';

export type StarterSource = { pages: NotePage[]; figures: Figure[] };
export type StarterDrafts = { questions: Draft[]; labels: Draft[] };

export type StarterWriter = {
  /** Loads the writer ahead of need, which takes longer than reading a PDF. */
  warmUp(): void;
  write(source: StarterSource, signal: AbortSignal): Promise<StarterDrafts>;
  close(): Promise<void>;
};

const resourceLimits = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 };

function startThread(): Worker {
  if (!import.meta.url.endsWith('.ts')) {
    return new Worker(new URL('starter.worker.js', import.meta.url), { resourceLimits });
  }
  const workerData = new URL('starter.worker.ts', import.meta.url).href;
  return new Worker(new URL('load-source.mjs', import.meta.url), { execArgv: [], workerData, resourceLimits });
}

/** Runs the built-in writer on threads of its own, so that requests never wait for it. */
export function createStarterWriter(): StarterWriter {
  const idle = new Set<Worker>();
  const start = () => {
    const thread = startThread();
    thread.on('error', () => idle.delete(thread)).unref();
    return thread;
  };
  return {
    warmUp: () => void (idle.size === 0 && idle.add(start())),
    async write(source, signal) {
      const [thread = start()] = idle;
      idle.delete(thread);
      try {
        thread.postMessage(source);
        const [drafts] = await once(thread, 'message', { signal });
        idle.add(thread);
        return drafts;
      } catch (error) {
        await thread.terminate();
        throw error;
      }
    },
    close: async () => void (await Promise.all([...idle].map((thread) => thread.terminate()))),
  };
}
