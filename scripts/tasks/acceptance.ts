import { getChromium } from '../lib/chromium';
import { tool } from '../lib/shell';
import { buildWeb } from '../lib/webBuild';

if (!(await getChromium())) throw new Error('The browser tests need Chromium. Install it, or set CHROMIUM_PATH.');
await buildWeb();
await tool('@playwright/test', ['test', ...process.argv.slice(2)]).catch(() => process.exit(1));
