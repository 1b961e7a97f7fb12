import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import { tool } from './shell';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else one on PATH, else the one that Playwright has downloaded. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return [process.env.CHROMIUM_PATH ?? '', ...onPath, chromium.executablePath()].find((path) => existsSync(path));
}

/** Downloads Chromium if there is none. False if none can be had. */
export async function getChromium(): Promise<boolean> {
  if (!findChromium()) await tool('@playwright/test', ['install', 'chromium', '--no-shell']).catch(() => undefined);
  return findChromium() !== undefined;
}
