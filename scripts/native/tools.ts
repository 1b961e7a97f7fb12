import { spawn, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

/** Outside the checkout, as the Swift toolchain takes 3 GB. */
export const CACHE = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'pilfer');

export type Outcome = { ok: boolean; output: string };
export type Check = Outcome & { name: string; passed: number; failed: number };

/** A toolchain that this machine lacks and cannot get. */
export class Unavailable extends Error {}

export const isOnPath = (command: string): boolean =>
  spawnSync('sh', ['-c', 'command -v "$1"', 'sh', command]).status === 0;

export function run([command = '', ...args]: string[]): Promise<Outcome> {
  return new Promise((resolve) => {
    const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output += text));
    child.on('error', (error) => resolve({ ok: false, output: error.message }));
    child.on('close', (code) => resolve({ ok: code === 0, output }));
  });
}

export async function setUp(what: string, command: string[]): Promise<void> {
  const { ok, output } = await run(command);
  if (!ok) throw new Unavailable(`could not ${what}.\n${output.slice(-2000)}`);
}

/** The app's own native sources, without what prebuild copies or a compiler leaves. */
export const nativeFiles = (extension: string): string[] =>
  ['apps/mobile/modules', 'apps/mobile/targets']
    .flatMap((folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)))
    .filter((path) => path.endsWith(extension) && !/\/(Copied|\.?build)\//.test(path));

/** A command that passes or fails as one. */
export const single = (name: string, outcome: Outcome): Check => ({
  ...outcome,
  name,
  passed: Number(outcome.ok),
  failed: Number(!outcome.ok),
});

/** A test run. One that crashed or found no tests counts as a failure. */
export function counted(name: string, outcome: Outcome, passed: number, failed: number): Check {
  const ok = outcome.ok && passed > 0 && failed === 0;
  return { name, ok, output: outcome.output, passed, failed: ok ? 0 : Math.max(failed, 1) };
}
