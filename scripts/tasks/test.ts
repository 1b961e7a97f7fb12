import { getChromium } from '../lib/chromium';
import { MOBILE, tool } from '../lib/shell';
import { runSteps, Skipped } from '../lib/steps';
import { buildWeb } from '../lib/webBuild';

async function types() {
  for (const project of ['.', 'packages/shared', 'apps/api', 'apps/mobile']) await tool('typescript', ['-p', project]);
}

async function browser() {
  if (!(await getChromium()))
    throw new Skipped('no test in e2e/ ran, as there is no Chromium. Install it, or set CHROMIUM_PATH.');
  await buildWeb();
  await tool('@playwright/test', ['test']);
}

await runSteps(
  {
    lint: () => tool('eslint', ['.']),
    types,
    logic: () => tool('vitest', ['run']),
    phone: () => tool('jest', ['--ci'], { cwd: MOBILE }),
    browser,
  },
  process.argv.slice(2),
);
