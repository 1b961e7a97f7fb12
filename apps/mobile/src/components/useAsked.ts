import { useState } from 'react';

/** Turns a dialog into a promise: `ask` opens it, and the dialog calls `pending.answer`. */
export function useAsked<Request, Reply>() {
  const [pending, setPending] = useState<{ request: Request; answer: (reply: Reply) => void } | null>(null);
  const ask = (request: Request) =>
    new Promise<Reply>((resolve) =>
      setPending({
        request,
        answer(reply) {
          setPending(null);
          resolve(reply);
        },
      }),
    );
  return [pending, ask] as const;
}
