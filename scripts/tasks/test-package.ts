// Installs the package outside the checkout, from `npm pack` and from a git address, and uses each as a student would.
// The git address gives the last commit, not the working tree.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SESSION_LENGTH } from '@pilfer/shared/schemas';
import { name } from '../../package.json';
import { photoOf, textPdf } from '../../apps/api/src/services/reading/testing';
import { aMaterial, aSession, CELL_NOTES } from '../../apps/api/src/testing/rows';
import { spawnServer } from '../../apps/api/src/testing/server-process';
import { send, type Student } from '../../apps/api/src/testing/student';
import { tool } from '../lib/shell';

const scratch = mkdtempSync(join(tmpdir(), 'pilfer-package-'));

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, stdio: 'inherit', shell: process.platform === 'win32' });

const SOURCES: Record<string, () => string> = {
  tarball() {
    npm(process.cwd(), 'pack', '--pack-destination', scratch, '--loglevel=warn');
    return join(scratch, readdirSync(scratch).find((file) => file.endsWith('.tgz')) ?? '');
  },
  git: () => `git+${pathToFileURL(process.cwd()).href}`,
};

async function readsPdfAndPhoto(student: Student): Promise<void> {
  for (const bytes of [textPdf([CELL_NOTES]), await photoOf(CELL_NOTES)]) {
    const material = aMaterial();
    await student.upload(material, { bytes });
    assert.equal((await student.waitFor(material.id)).error, null);
    assert.ok((student.latest('bank', material.id)?.questions.length ?? 0) >= SESSION_LENGTH);
  }
}

/** The build keeps its fonts under `node_modules` and dot folders, which packing or serving could leave out. */
async function servesPreview(url: string, project: string): Promise<void> {
  const web = join(project, 'node_modules', name, 'dist', 'web');
  const files = readdirSync(web, { recursive: true, withFileTypes: true }).filter((item) => item.isFile());
  const paths = files.map((file) => relative(web, join(file.parentPath, file.name)));
  assert.ok(
    paths.some((path) => path.endsWith('.ttf')),
    'The fonts are packed',
  );
  for (const path of ['', 'courses', ...paths]) assert.equal((await send(url, `GET /${path}`)).status, 200, path);
}

async function tryInstalled(kind: string, source: string): Promise<void> {
  const [project, home] = [join(scratch, kind), join(scratch, `${kind}-home`)];
  for (const folder of [project, home]) mkdirSync(folder);
  writeFileSync(join(project, 'package.json'), '{ "private": true }');
  npm(project, 'install', '--no-audit', '--no-fund', source);

  const homes = { HOME: home, XDG_DATA_HOME: '', USERPROFILE: home, LOCALAPPDATA: home };
  const start = () => spawnServer(homes, [join(project, 'node_modules', '.bin', 'pilfer')], project);
  let server = await start();
  try {
    const student = await server.signIn();
    await servesPreview(server.url, project);
    await tool('@playwright/test', ['test', '--grep', 'check 1:'], { env: { PREVIEW_URL: server.url } });
    await readsPdfAndPhoto(student);
    await student.push({ table: 'session', row: aSession(crypto.randomUUID()) });
    assert.equal(await server.stop(), 0);

    server = await start();
    assert.ok(server.output().includes(home) && !existsSync(join(project, '.data')), 'Data is in the user’s folder');
    student.url = server.url;
    const kept = (await student.newPhone().pull()).map(({ table }) => table);
    assert.deepEqual(
      kept.filter((table) => table === 'bank' || table === 'session'),
      ['bank', 'bank', 'session'],
    );
  } finally {
    await server.stop();
  }
  console.log(`The package works when installed from ${kind === 'git' ? 'a git address' : 'a tarball'}.`);
}

try {
  const asked = process.argv.slice(2);
  for (const [kind, source] of Object.entries(SOURCES)) {
    if (asked.length === 0 || asked.includes(kind)) await tryInstalled(kind, source());
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
