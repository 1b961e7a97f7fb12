import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'apps', 'mobile');

type Options = { cwd?: string; env?: Record<string, string> };

/** Runs Node with these arguments, sharing the terminal, and rejects unless it succeeds. */
export function node(args: string[], { cwd = ROOT, env }: Options = {}): Promise<void> {
  return new Promise((resolve, reject) => {
    spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' })
      .on('error', reject)
      .on('exit', (code, signal) =>
        code === 0 ? resolve() : reject(new Error(`${args.join(' ')} ended with ${code ?? signal}`)),
      );
  });
}

/** Runs an installed package's command without a shell, so that it works alike on every system. */
export function tool(packageName: string, args: string[], options: Options = {}): Promise<void> {
  const manifest = createRequire(join(options.cwd ?? ROOT, 'package.json')).resolve(`${packageName}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8')) as { bin: string | Record<string, string> };
  const [command = ''] = typeof bin === 'string' ? [bin] : Object.values(bin);
  return node([join(dirname(manifest), command), ...args], options);
}
