import { useRef, useState } from 'react';
import { toast } from './Toasts';

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

/** Runs a tap's work, one at a time, and shows its failure: in a toast, unless `onFailure` places it. */
export function useTask(onFailure: (message: string) => void = toast) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run = async (work: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work().catch((error) => onFailure(messageOf(error)));
    running.current = false;
    setBusy(false);
  };
  return [run, busy] as const;
}
