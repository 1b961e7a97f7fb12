import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { answerCheck, writeItems } from './stand-in-replies';

/** Ways to spoil the text of a reply. */
const SPOILT = {
  'cut-off': (text: string) => text.slice(0, Math.floor(text.length * 0.8)),
  prose: (text: string) => `Here you are [as asked]:\n\`\`\`json\n${text}\n\`\`\`\nShall I write "more"?`,
  thinking: (text: string) => `<think>Perhaps {"questions": [{"type": "mcq"}]} or {"answer": []}.</think>\n${text}`,
  'ignored-schema': () => '1. What is the main idea?\nA) This\nB) That\nAnswer: A',
};

/** Refusals, in the shapes that the servers give them. */
const REFUSALS = {
  'rate-limit': [429, { message: 'too many requests' }],
  loading: [503, { code: 503, message: 'Loading model', type: 'unavailable_error' }],
  crash: [500, { message: 'model runner has unexpectedly stopped', type: 'api_error' }],
  'unknown-model': [404, { message: "model 'stand-in' not found", type: 'not_found_error' }],
  'context-full': [400, { message: 'request exceeds the available context size', type: 'exceed_context_size_error' }],
  'old-vllm': [400, { message: "reasoning_effort: Input should be 'low', 'medium' or 'high'" }],
  'no-images': [500, { code: 500, message: 'image input is not supported', type: 'server_error' }],
} as const;

export type Misbehaviour = keyof typeof SPOILT | keyof typeof REFUSALS | 'silence' | 'hang-up' | 'error-mid-stream';

export type StandInOptions = {
  /** How many items of each reply break their schema. */
  malformed?: number;
  /** Played on the next requests, one each. */
  next?: Misbehaviour[];
  /** Played on every request after those. */
  always?: Misbehaviour;
  /** Written in place of its own items. */
  items?: unknown[];
  /** Given in place of its own outline. */
  outline?: { subject: string | null; topics: string[] };
  /** Its reading of any image. Without one it reads no images. */
  transcript?: string;
  /** Awaited before each reply. */
  before?: () => unknown;
};

type ChatRequest = {
  messages: { role: string; content: string | object[] }[];
  response_format?: { json_schema: { name: string } };
};

const OUTLINE_PARTS = ['Origins', 'Key terms', 'Methods', 'Theories', 'Evidence', 'Cases', 'Debates', 'Uses'];

function replyTo({ messages, response_format }: ChatRequest, options: StandInOptions): string | undefined {
  const content = messages.at(-1)?.content;
  if (typeof content !== 'string') return options.transcript;
  const data = JSON.parse(content);
  const kind = response_format?.json_schema.name ?? '';
  if (kind === 'questions')
    return JSON.stringify({ questions: options.items ?? writeItems(data, options.malformed ?? 0) });
  if (kind !== 'outline') return JSON.stringify({ answer: answerCheck(kind, data) });
  const subject = data.likelySubject ?? null;
  return JSON.stringify(options.outline ?? { subject, topics: subject ? OUTLINE_PARTS : [] });
}

const isIn = <Table extends object>(table: Table, key: unknown): key is keyof Table => String(key) in table;

function send(response: ServerResponse, reply: string | undefined, misbehaviour: Misbehaviour | undefined) {
  const fault = misbehaviour ?? (reply === undefined ? 'no-images' : undefined);
  if (fault === 'silence') return;
  if (isIn(REFUSALS, fault)) {
    const [status, error] = REFUSALS[fault];
    return response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify({ error }));
  }
  const frame = (event: object) => response.write(`data: ${JSON.stringify(event)}\n\n`);
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  const text = isIn(SPOILT, fault) ? SPOILT[fault](reply ?? '') : reply;
  for (const content of text?.match(/[^]{1,40}/gu) ?? []) frame({ choices: [{ delta: { content } }] });
  if (fault === 'hang-up') return response.destroy();
  if (fault === 'error-mid-stream') frame({ error: { code: 500, message: 'Compute error.' } });
  frame({ choices: [{ delta: {}, finish_reason: fault === 'cut-off' ? 'length' : 'stop' }] });
  response.end('data: [DONE]\n\n');
}

/** A model server on loopback that writes gap-fill items from the sentences it is sent. Close it to play one that is down. */
export async function startStandInModel(initial: StandInOptions = {}) {
  const options = { ...initial, next: [...(initial.next ?? [])] };
  const requests: ChatRequest[] = [];
  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return response.writeHead(404).end();
    try {
      const body = (await json(request)) as ChatRequest;
      requests.push(body);
      await options.before?.();
      send(response, replyTo(body, options), options.next.shift() ?? options.always);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    name: 'stand-in',
    /** Change these while it runs to start or end a failure. */
    options,
    requests,
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
export type StandInModel = Awaited<ReturnType<typeof startStandInModel>>;
