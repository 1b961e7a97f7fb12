import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readSettings } from './config/settings';
import { ENDPOINTS } from './routes';
import { shareDatabase } from './testing/servers';
import { send, Student } from './testing/student';

const BUNDLE = `_expo/entry-${'0a'.repeat(16)}.js`;
const FONT = 'assets/__node_modules/.pnpm/font.ttf';

const { start, startForTest } = shareDatabase();
const root = mkdtempSync(join(tmpdir(), '.pilfer-web-'));
let server;
beforeAll(async () => {
  const files = {
    'web/index.html': '<p>App',
    [`web/${BUNDLE}`]: 'x;'.repeat(9000),
    [`web/${FONT}`]: 'font',
    'private.txt': 'no',
  };
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), text);
  }
  server = await start({ webDir: join(root, 'web') });
});
afterAll(() => server.close().then(() => rmSync(root, { recursive: true })));

const get = (path) => send(server.url, `GET ${path}`);

describe('the web build', () => {
  test.each(['/', '/courses', '/course/1/edit', '/material/1', '/settings?x=1.5'])('%s is the app', async (path) => {
    const { bytes, headers } = await get(path);
    expect(bytes.toString()).toBe('<p>App');
    expect(headers.get('content-security-policy')).toMatch(/img-src 'self' blob:/);
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });

  test('bundles are compressed and cached for good, and fonts under a dot folder are served', async () => {
    const { headers } = await get(`/${BUNDLE}`);
    expect(headers.get('content-encoding')).toMatch(/gzip|br/);
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await get(`/${FONT}`)).bytes.toString()).toBe('font');
  });

  test.each(['/_expo/missing.js', '/..%2Fprivate.txt'])('%s is not found', async (path) => {
    expect((await get(path)).code).toBe('not-found');
  });
});

test('the OpenAPI document has every route, with the shared schemas', async () => {
  const { paths } = (await get('/openapi.json')).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ENDPOINTS.length);
  const { parameters, requestBody } = paths['/courses/{id}'].put;
  expect(parameters).toMatchObject([{ name: 'id', in: 'path' }]);
  expect(requestBody.content['application/json'].schema.properties.name.maxLength).toBe(80);
});

test('broken JSON, a broken address and an unknown route are refused in the usual shape', async () => {
  const init = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"email":' };
  expect((await (await fetch(`${server.url}/auth/code`, init)).json()).error.code).toBe('invalid');
  expect((await send(server.url, 'DELETE /courses/%E0%A4')).code).toBe('invalid');
  expect((await send(server.url, 'POST /nowhere')).code).toBe('not-found');
});

test('heavy calls are limited for each account by itself', async () => {
  const { url } = await startForTest({ policy: { heavyCallsPerHour: 1 } });
  const [ada, ben] = [await Student.signIn(url), await Student.signIn(url)];
  const outline = async (student) =>
    (await student.send('POST /outlines', { name: 'Law', code: '', university: '' })).status;
  expect([await outline(ada), await outline(ada), await outline(ben)]).toEqual([200, 429, 200]);
});

test('a taken port is passed over when there is a choice, and named when there is none', async () => {
  const taken = Number(new URL(server.url).port);
  expect((await send((await startForTest({ port: [taken, 0] })).url, 'GET /health')).body).toEqual({
    ok: true,
    model: false,
  });
  await expect(start({ port: taken })).rejects.toThrow(`Port ${taken} is in use`);
});

describe('settings', () => {
  test('by default the server is private and needs nothing else', () => {
    const { host, port, smtp, model, databaseUrl, s3, policy } = readSettings({ PORT: '', MODEL_URL: '' });
    expect([host, port[0], smtp, model, databaseUrl, s3]).toEqual(['127.0.0.1', 8081, ...Array(4)]);
    expect(policy).not.toHaveProperty('newCode');
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ MODEL_URL: 'localhost:8080' }, 'MODEL_URL: should look like'],
    [{ MODEL_URL: 'http://localhost:8080' }, 'set MODEL_NAME too'],
    [{ SMTP_URL: 'smtp://localhost' }, 'set MAIL_FROM too'],
    [{ S3_ENDPOINT: 'http://localhost:9000' }, 'set S3_BUCKET too'],
    [{ TOKEN_SECRET: 'short' }, 'at least 32'],
  ])('%o is refused by name', (environment, message) => {
    expect(() => readSettings(environment)).toThrow(message);
  });
});
