// Runs a thread's TypeScript in a checkout: Node 20 gives a thread none of its parent's loaders.
import { workerData } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

register();
await import(workerData);
