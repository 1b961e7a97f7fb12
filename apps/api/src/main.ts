import { existsSync } from 'node:fs';
import { readSettings } from './config/settings';
import { startServer, type ServerOptions } from './server';
import { StartFailure } from './utils/problem';

function announce(url: string, { dataDir, databaseUrl, s3, smtp, model, webDir = '' }: ServerOptions): void {
  const lines = [
    `Pilfer is running at ${url}`,
    `  Rows are kept in ${databaseUrl ? 'PostgreSQL' : dataDir}, and files in ${s3 ? `the bucket ${s3.bucket}` : dataDir}.`,
    smtp ? '  Sign-in codes go by e-mail.' : '  No SMTP_URL is set, so sign-in codes are printed here.',
    model
      ? `  Questions are written by ${model.name}.`
      : '  No MODEL_URL is set, so the built-in writer writes the questions.',
    ...(existsSync(webDir) ? [] : [`  There is no web build at ${webDir}, so only the API is served.`]),
  ];
  console.log(lines.join('\n'));
}

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.close().then(() => process.exit(0)));
  announce(server.url, settings);
} catch (error) {
  console.error(error instanceof StartFailure ? error.message : error);
  process.exit(1);
}
