import { setTimeout as sleep } from 'node:timers/promises';
import {
  changeSchema,
  grantSchema,
  pullReplySchema,
  type Change,
  type Grant,
  type Material,
  type Processing,
  type SyncedRow,
  type SyncedTable,
} from '@pilfer/shared/schemas';
import { STAND_IN_CODE } from '../stand-in';

export type TestFile = { name?: string; type?: string; bytes: Uint8Array };

/** One request. A JSON reply is parsed, and any other is left as bytes. */
export async function send(url: string, route: string, body?: unknown, token?: string) {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const { status, headers } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const json = headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : undefined;
  return { status, headers, bytes, body: json, code: json?.error?.code as string | undefined };
}

export async function eventually<Value>(
  look: () => Value | Promise<Value>,
  what: string,
  seconds = 90,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + seconds * 1000;
  while (Date.now() < deadline) {
    const value = await look();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

function formOf(material: Material, files: TestFile[]): FormData {
  const form = new FormData();
  form.append('material', JSON.stringify(material));
  for (const { name = 'notes.pdf', type = 'application/pdf', bytes } of files) {
    form.append('files', new Blob([new Uint8Array(bytes)], { type }), name);
  }
  return form;
}

export const newEmail = () => `${crypto.randomUUID()}@example.org`;

/** A signed-in client that keeps every row it pulls, checked against the shared schemas. */
export class Student {
  readonly seen: Change[] = [];
  cursor?: string;

  constructor(
    public url: string,
    public grant: Grant,
  ) {}

  static async signIn(url: string, email = newEmail(), codeOf: () => string | Promise<string> = () => STAND_IN_CODE) {
    await send(url, 'POST /auth/code', { email });
    const { body } = await send(url, 'POST /auth/verify', { email, code: await codeOf() });
    return new Student(url, grantSchema.parse(body));
  }

  /** The same account on a phone that holds nothing yet. */
  newPhone = () => new Student(this.url, this.grant);
  send = (route: string, body?: unknown) => send(this.url, route, body, this.grant.token);
  upload = (material: Material, ...files: TestFile[]) => this.send('POST /materials', formOf(material, files));

  async push(...changes: Change[]): Promise<void> {
    const { status, body } = await this.send('POST /sync', { changes });
    if (status !== 204) throw new Error(`The push was refused: ${JSON.stringify(body)}`);
  }

  async pullPage() {
    const page = pullReplySchema.parse(
      (await this.send(`GET /sync${this.cursor ? `?since=${this.cursor}` : ''}`)).body,
    );
    const changes = page.changes.map((change) => changeSchema.parse(change));
    this.seen.push(...changes);
    this.cursor = page.cursor;
    return { changes, more: page.more };
  }

  async pull(): Promise<Change[]> {
    const { changes, more } = await this.pullPage();
    return more ? [...changes, ...(await this.pull())] : changes;
  }

  versions<Table extends SyncedTable>(table: Table, id: string) {
    const found = this.seen.filter((change) => change.table === table && change.row.id === id);
    return found.map(({ row }) => row as SyncedRow<Table>);
  }

  latest = <Table extends SyncedTable>(table: Table, id: string) => this.versions(table, id).at(-1);

  /** Pulls until the material's processing row passes `test`: by default, until no job is left. */
  waitFor(id: string, test: (processing: Processing) => boolean = isSettled) {
    return eventually(async () => {
      await this.pull();
      const processing = this.latest('processing', id);
      return processing && test(processing) ? processing : undefined;
    }, `material ${id}`);
  }
}

const isSettled = ({ status, writing }: Processing) =>
  status !== 'extracting' && writing.state !== 'queued' && writing.state !== 'running';
