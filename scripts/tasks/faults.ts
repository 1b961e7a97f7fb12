import { tool } from '../lib/shell';

await tool('vitest', ['run', '--config', 'vitest.faults.config.ts', ...process.argv.slice(2)]).catch(() =>
  process.exit(1),
);
