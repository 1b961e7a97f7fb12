import { buildWeb } from '../lib/webBuild';

await buildWeb();
// In this process, so that a signal reaches the server's own orderly shutdown.
await import('../../apps/api/src/main');
