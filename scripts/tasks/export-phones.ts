// Bundles the app for both phones, which catches imports that only the web accepts.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from '../lib/webBuild';

const TARGET_MB = 6.5;
const PLATFORMS = ['ios', 'android'] as const;
type Metadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform !== 'linux' || process.arch === 'x64';
const folder = mkdtempSync(join(tmpdir(), 'pilfer-phones-'));
try {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await expo(['export', ...platforms, '--output-dir', folder, ...(bytecode ? [] : ['--no-bytecode'])]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as Metadata;
  for (const platform of PLATFORMS) {
    const size = statSync(join(folder, fileMetadata[platform].bundle)).size / 1e6;
    const verdict = `${size <= TARGET_MB ? 'within' : 'OVER'} the target of ${TARGET_MB} MB`;
    console.log(`${platform}: ${size.toFixed(2)} MB of ${bytecode ? 'Hermes bytecode' : 'JavaScript'}, ${verdict}`);
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
