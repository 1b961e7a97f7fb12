/** Lets `width` tasks run at once. Owners take turns, however many tasks each has waiting. */
export function createTurns(width: number) {
  const waiting = new Map<unknown, (() => void)[]>();
  let running = 0;

  function admitNext() {
    for (const [owner, line] of waiting) {
      if (running === width) return;
      const admit = line.shift();
      waiting.delete(owner);
      if (line.length > 0) waiting.set(owner, line);
      if (admit) running += 1;
      admit?.();
    }
  }

  const admission = (owner: unknown, signal?: AbortSignal) =>
    new Promise<void>((resolve, reject) => {
      signal?.throwIfAborted();
      const line = waiting.get(owner) ?? [];
      const leave = () => {
        line.splice(line.indexOf(admit), 1);
        reject(signal?.reason);
      };
      const admit = () => {
        signal?.removeEventListener('abort', leave);
        resolve();
      };
      signal?.addEventListener('abort', leave, { once: true });
      line.push(admit);
      waiting.set(owner, line);
      admitNext();
    });

  return async function inTurn<Result>(owner: unknown, task: () => Promise<Result>, signal?: AbortSignal) {
    await admission(owner, signal);
    try {
      return await task();
    } finally {
      running -= 1;
      admitNext();
    }
  };
}
