#!/usr/bin/env node
// The installed package's command: the same server, with the packed web build and the user's own data folder.
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { version } from '../../../package.json';

const dataDir = envPaths('pilfer', { suffix: '' }).data;
const [argument] = process.argv.slice(2);

const USAGE = `Usage: pilfer [--help | --version]

Starts the Pilfer server with its browser preview. Settings come from the environment:

  PORT      8081, or the next free one
  HOST      127.0.0.1
  DATA_DIR  ${dataDir}

The others are listed in ${fileURLToPath(new URL('../docs/server.md', import.meta.url))}`;

if (argument === undefined) {
  process.env.DATA_DIR ||= dataDir;
  process.env.WEB_DIR ||= fileURLToPath(new URL('web', import.meta.url));
  await import('./main');
} else if (argument === '--version') {
  console.log(version);
} else {
  console.log(USAGE);
  process.exitCode = argument === '--help' ? 0 : 2;
}
