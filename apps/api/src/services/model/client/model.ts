import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { ModelFailure } from '../failure';
import { exchange, type Completion } from './exchange';
import { withoutThinking } from './json';
import { createTurns } from './turns';

export type ModelSettings = {
  /** The server's address, with or without `/v1`. */
  url: string;
  name: string;
  apiKey?: string;
  /** How many requests the server is given at once. */
  parallel?: number;
  /** How long the server may send nothing. Node's fetch allows no more than 300 s. */
  silenceMs?: number;
  /** The first wait before a request is sent again. */
  backoffMs?: number;
};

export type Task = {
  instructions: string;
  /** Whatever came from a student. It is sent as JSON in a message of its own, apart from the instructions. */
  data: object;
  /** A JPEG. */
  image?: Buffer;
  reply?: { name: string; schema: z.ZodType };
  maxTokens: number;
  temperature: number;
};

export type Caller = {
  signal?: AbortSignal;
  /** Requests with one owner, such as an account's id, share one place in the line. */
  owner?: string;
};

export type Model = { name: string; complete(task: Task, caller?: Caller): Promise<Completion> };

const ATTEMPTS = 3;
const LONGEST_WAIT_MS = 60_000;

/** llama-server and vLLM read the first, Ollama the second. */
const NO_THINKING = { chat_template_kwargs: { enable_thinking: false }, reasoning_effort: 'none' };
/** Fields that an older server may refuse, and how its refusal names them. Replies are checked without them too. */
const OPTIONAL_FIELDS = {
  chat_template_kwargs: /chat_template_kwargs/i,
  reasoning_effort: /reasoning|thinking/i,
  response_format: /response_format|json.schema|grammar/i,
};

/** Servers read a chat template's own markers as such even inside a message. */
const withoutChatMarkers = (text: string) =>
  text.replace(/<(?=[|｜]|\/?(?:s|think|\w+_of_turn)>|\w+\|>)|\[(?=\/?(?:INST|SYSTEM_PROMPT|THINK)\])/g, '$& ');

function requestOf(model: string, { instructions, data, image, reply, maxTokens, temperature }: Task) {
  const text = withoutChatMarkers(JSON.stringify(data));
  const picture = image && {
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  };
  return {
    model,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: picture ? [picture, { type: 'text', text }] : text },
    ],
    max_tokens: maxTokens,
    temperature,
    response_format: reply && {
      type: 'json_schema',
      json_schema: { name: reply.name, schema: z.toJSONSchema(reply.schema) },
    },
    ...NO_THINKING,
  };
}

function chatUrlOf(address: string): string {
  const url = new URL(address);
  url.pathname = `${url.pathname.replace(/(\/v1)?(\/chat\/completions)?\/*$/, '')}/v1/chat/completions`;
  return url.href;
}

/** llama-server sends this refusal under status 500, which would otherwise be tried again. */
export const readsNoImages = (error: unknown): boolean =>
  error instanceof ModelFailure && /image input|multi-?modal|mmproj|support (?:vision|images)/i.test(error.detail);

/** A client for llama-server, Ollama, vLLM or any other server that speaks OpenAI's chat completions. */
export function createModel(settings: ModelSettings): Model {
  const { name, apiKey, parallel = 1, silenceMs = 290_000, backoffMs = 1000 } = settings;
  const endpoint = { url: chatUrlOf(settings.url), apiKey, silenceMs };
  const inTurn = createTurns(parallel);
  const refusedFields = new Set<string>();

  async function send(task: Task, signal?: AbortSignal): Promise<Completion> {
    const fields = Object.entries(requestOf(name, task)).filter(([field]) => !refusedFields.has(field));
    try {
      return await exchange(endpoint, Object.fromEntries(fields), signal);
    } catch (error) {
      const refusal = error instanceof ModelFailure && error.fault === 'refused' ? error.detail : '';
      const [field] =
        Object.entries(OPTIONAL_FIELDS).find(([key, named]) => !refusedFields.has(key) && named.test(refusal)) ?? [];
      if (!field) throw error;
      refusedFields.add(field);
      return send(task, signal);
    }
  }

  async function complete(task: Task, { signal, owner }: Caller = {}): Promise<Completion> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        const { text, cutOff } = await inTurn(owner ?? task, () => send(task, signal), signal);
        return { text: withoutThinking(text), cutOff };
      } catch (error) {
        if (!(error instanceof ModelFailure) || !error.retryable || readsNoImages(error)) throw error;
        if (attempt === ATTEMPTS || error.retryAfterMs > LONGEST_WAIT_MS) throw error;
        await sleep(Math.max(error.retryAfterMs, backoffMs * 4 ** (attempt - 1)), undefined, { signal });
      }
    }
  }

  return { name, complete };
}
