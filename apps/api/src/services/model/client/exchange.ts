import * as z from 'zod';
import { ModelFailure, type Fault } from '../failure';
import { parsedOrUndefined } from './json';

export type Completion = { text: string; cutOff: boolean };
export type Endpoint = { url: string; apiKey?: string; silenceMs: number };

/** Far above any reply that we ask for, with its streaming frames. */
const MOST_REPLY_CHARS = 8_000_000;

const said = z.object({ content: z.string().nullish() }).optional();
const eventSchema = z.object({
  choices: z.array(z.object({ delta: said, message: said, finish_reason: z.string().nullish() })),
});

function faultOf(status: number): Fault {
  if (status === 429 || status === 503) return 'busy';
  if (status === 408 || status === 504) return 'slow';
  if (status >= 500) return 'broken';
  return [400, 413, 422].includes(status) ? 'refused' : 'misconfigured';
}

function completionOf(body: string): Completion {
  const frames = body.split('\n').flatMap((line) => (line.startsWith('data:') ? [line.slice(5).trim()] : []));
  let text = '';
  let ending: string | undefined;
  for (const frame of frames.length > 0 ? frames : [body]) {
    if (frame === '[DONE]') return { text, cutOff: ending === 'length' };
    const event = eventSchema.safeParse(parsedOrUndefined(frame));
    // Once the stream has begun, servers report an error as a frame under status 200.
    if (!event.success) throw new ModelFailure('broken', frame.slice(0, 500));
    const [choice] = event.data.choices;
    text += (choice?.delta ?? choice?.message)?.content ?? '';
    ending = choice?.finish_reason ?? ending;
  }
  if (frames.length > 0 && !ending) throw new ModelFailure('broken', 'The stream ended early.');
  return { text, cutOff: ending === 'length' };
}

async function bodyOf(response: Response, onChunk: () => void): Promise<string> {
  let body = '';
  for await (const chunk of response.body?.pipeThrough(new TextDecoderStream()) ?? []) {
    onChunk();
    body += chunk;
    if (body.length > MOST_REPLY_CHARS) throw new ModelFailure('garbled', 'The reply did not end.');
  }
  return body;
}

/**
 * One chat completion. It is streamed because Node's fetch gives up after 300 s without a byte, and a CPU can need
 * longer than that for a whole reply.
 */
export async function exchange(endpoint: Endpoint, request: object, signal?: AbortSignal): Promise<Completion> {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(), endpoint.silenceMs);
  try {
    const response = await fetch(endpoint.url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(endpoint.apiKey && { authorization: `Bearer ${endpoint.apiKey}` }),
      },
      body: JSON.stringify({ ...request, stream: true }),
      // Notes go to the address that the operator set, and nowhere else.
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, silence.signal]) : silence.signal,
    });
    const body = await bodyOf(response, () => timer.refresh());
    if (response.ok) return completionOf(body);
    const retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || 0;
    throw new ModelFailure(faultOf(response.status), `${response.status} ${body.slice(0, 500)}`, retryAfterMs);
  } catch (error) {
    signal?.throwIfAborted();
    if (error instanceof ModelFailure) throw error;
    if (silence.signal.aborted) throw new ModelFailure('slow', `Silent for ${endpoint.silenceMs} ms.`);
    throw new ModelFailure('unreachable', String(error instanceof Error ? (error.cause ?? error) : error));
  } finally {
    clearTimeout(timer);
  }
}
