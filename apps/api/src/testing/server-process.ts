import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { eventually, newEmail, Student } from './student';

const FROM_SOURCE = [process.execPath, '--import', 'tsx', fileURLToPath(new URL('../main.ts', import.meta.url))];
const SETTING = /^(HOST|PORT|(DATA|WEB)_DIR|DATABASE_URL|(S3|SMTP|MODEL)_\w+|TOKEN_SECRET)$/;

/** The real server as an operator runs it, with no settings but these. */
export async function spawnServer(settings: NodeJS.ProcessEnv, command = FROM_SOURCE, cwd?: string) {
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !SETTING.test(name)));
  const child = spawn(command[0]!, command.slice(1), { cwd, env: { ...inherited, PORT: '0', ...settings } });
  const endChild = () => child.kill();
  process.once('exit', endChild);
  const closed = once(child, 'close').finally(() => process.off('exit', endChild));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const printed = (pattern: RegExp) =>
    eventually(async () => {
      if (child.exitCode !== null) await closed.then(() => Promise.reject(new Error(output)));
      return output.match(pattern)?.at(-1);
    }, `the server to print ${pattern}`);

  const url = await printed(/(?<=running at )\S+(?=\n)/g);
  const codeFor = (email: string) => printed(new RegExp(`(?<=code for ${email}: )\\d{6}`, 'g'));
  return {
    url,
    pid: child.pid!,
    output: () => output,
    codeFor,
    signIn: (email = newEmail()) => Student.signIn(url, email, () => codeFor(email)),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
