import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DEFAULT_POLICY } from '../../config/policy';
import { ENDPOINTS } from '../../routes';
import { everythingIn } from '../../testing/database';
import { aMaterial, notesOf } from '../../testing/rows';
import { shareDatabase } from '../../testing/servers';
import { newEmail, send, Student } from '../../testing/student';

const { database, startForTest } = shareDatabase();

async function withRealCodes(policy = {}) {
  const codes = [];
  const mailer = async ({ code }) => void codes.push(code);
  const { url } = await startForTest({ policy: { ...DEFAULT_POLICY, ...policy }, parts: { mailer } });
  const email = newEmail();
  return {
    codes,
    ask: (address = email) => send(url, 'POST /auth/code', { email: address }),
    verify: (code, address = email) => send(url, 'POST /auth/verify', { email: address, code }),
  };
}
const otherThan = (code) => (code === '123456' ? '654321' : '123456');

describe('codes', () => {
  test('a code arrives by SMTP, and the address ignores case and stray spaces', async () => {
    const letters = [];
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth: ({ username, password }, _session, done) =>
        password === 'p@ss' ? done(null, { user: username }) : done(new Error('Refused')),
      onData: (stream, { envelope }, done) =>
        text(stream).then((body) => done(void letters.push({ to: envelope.rcptTo[0].address, body }))),
    });
    const socket = smtp.listen(0, '127.0.0.1');
    await once(socket, 'listening');
    onTestFinished(() => new Promise((done) => smtp.close(done)));
    const through = (password) =>
      startForTest({
        smtp: { url: `smtp://cat:${password}@127.0.0.1:${socket.address().port}`, from: 'Pilfer <cat@example.org>' },
        policy: DEFAULT_POLICY,
        parts: { mailer: undefined },
      });

    const { url } = await through('p%40ss');
    const student = await Student.signIn(url, '  Ada@Example.ORG ', () => /code is (\d{6})/.exec(letters[0].body)[1]);
    expect([letters[0].to, student.grant.account.email]).toEqual(['ada@example.org', 'ada@example.org']);

    const broken = await through('wrong');
    for (let tries = 0; tries <= DEFAULT_POLICY.codesPerHour; tries++) {
      expect((await send(broken.url, 'POST /auth/code', { email: 'ben@example.org' })).code).toBe('mail-failed');
    }
  });

  test('a code is not stored, works once and only for its address, and 123456 is no master key', async () => {
    const { codes, ask, verify } = await withRealCodes();
    await ask();
    expect(await everythingIn(database())).not.toMatch(new RegExp(`[(,]${codes[0]}[,)]`));
    expect((await verify(otherThan(codes[0]))).code).toBe('wrong-code');
    expect((await verify(codes[0], newEmail())).status).toBe(400);
    const both = await Promise.all([verify(codes[0]), verify(codes[0])]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('five wrong guesses spend the code, even when sent together, and a new one works', async () => {
    const { codes, ask, verify } = await withRealCodes();
    await ask();
    await Promise.all(Array.from({ length: 5 }, () => verify(otherThan(codes[0]))));
    expect((await verify(codes[0])).code).toBe('expired-code');
    await ask();
    expect((await verify(codes[1])).status).toBe(200);
  });

  test('a code expires', async () => {
    const { codes, ask, verify } = await withRealCodes({ codeMinutes: 0 });
    await ask();
    expect((await verify(codes[0])).code).toBe('expired-code');
  });

  test('an address gets six codes an hour, and the last still works', async () => {
    const { codes, ask, verify } = await withRealCodes();
    for (let asked = 0; asked < 6; asked++) await ask();
    expect((await ask()).status).toBe(429);
    expect((await verify(codes[5])).status).toBe(200);
    await database().executeSql(`update email_codes set first_sent_at = now() - interval '61 minutes'`);
    expect((await ask()).status).toBe(204);
  });

  test('one network address cannot mail any number of people', async () => {
    const { ask } = await withRealCodes({ signInCallsPerMinute: 2 });
    const replies = [await ask(newEmail()), await ask(newEmail()), await ask(newEmail())];
    expect(replies.map(({ code }) => code)).toEqual([undefined, undefined, 'too-many-requests']);
  });

  test('a bad address is refused in words for the student', async () => {
    const { body } = await (await withRealCodes()).ask('ada@');
    expect(body.error.message).toBe('That does not look like an e-mail address.');
  });
});

describe('tokens', () => {
  const refresh = (url, { refreshToken }) => send(url, 'POST /auth/refresh', { refreshToken });

  test('a lost reply signs nobody out, but a token from two turns ago ends the sign-in', async () => {
    const { url } = await startForTest();
    const { grant: first } = await Student.signIn(url);
    const lost = (await refresh(url, first)).body;
    const second = (await refresh(url, first)).body;
    expect(second.refreshToken).toBe(lost.refreshToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);

    const third = (await refresh(url, second)).body;
    expect((await send(url, 'GET /sync', undefined, third.token)).status).toBe(200);
    expect((await refresh(url, first)).status).toBe(401);
    expect((await refresh(url, third)).status).toBe(401);
  });

  test('signing out ends one phone’s tokens and leaves the other’s', async () => {
    const { url } = await startForTest();
    const email = newEmail();
    const [leaving, staying] = [await Student.signIn(url, email), await Student.signIn(url, email)];
    expect(leaving.grant.account).toEqual(staying.grant.account);
    await send(url, 'POST /auth/sign-out', { refreshToken: leaving.grant.refreshToken });
    expect((await leaving.send('GET /sync')).status).toBe(401);
    expect((await refresh(url, leaving.grant)).status).toBe(401);
    expect((await staying.send('GET /sync')).status).toBe(200);
  });

  test('every guarded route refuses a token that is absent, expired, foreign, of the wrong use or of a deleted account', async () => {
    const { url } = await startForTest();
    const expired = await Student.signIn((await startForTest({ policy: { tokenSeconds: -1 } })).url);
    const foreign = await Student.signIn((await startForTest({ secret: 'another secret' })).url);
    const erased = await Student.signIn(url);
    await erased.send('DELETE /account');
    const tokens = [undefined, 'x', expired.grant.token, foreign.grant.token, expired.grant.refreshToken];

    for (const { method, path } of ENDPOINTS.filter(({ open }) => !open)) {
      const route = `${method.toUpperCase()} ${path.replace(/:\w+/g, crypto.randomUUID())}`;
      for (const token of [...tokens, erased.grant.token]) {
        expect((await send(url, route, undefined, token)).code, route).toBe('signed-out');
      }
    }
    expect(ENDPOINTS.filter(({ open }) => open).map(({ path }) => path.split('/')[1])).toEqual([
      ...Array(4).fill('auth'),
      'health',
      'openapi.json',
    ]);
    expect((await refresh(url, expired.grant)).status).toBe(200);
  });
});

test('the log holds no token, address or note, even when a query fails', async () => {
  let log = '';
  const { url } = await startForTest({ logLevel: 'info', logTo: { write: (line) => void (log += line) } });
  const student = await Student.signIn(url);
  await database().executeSql(`alter table synced_rows add constraint fails check (body not like '%mitochondrion%')`);
  const changes = [{ table: 'notes', row: notesOf(aMaterial()) }];
  expect((await student.send('POST /sync', { changes })).code).toBe('server-fault');

  expect(log).toContain('A request failed');
  expect(log).toContain('/auth/verify');
  const { token, refreshToken, account } = student.grant;
  for (const secret of [token, refreshToken, account.email, 'nucleus', 'Cell biology'])
    expect(log).not.toContain(secret);
});
