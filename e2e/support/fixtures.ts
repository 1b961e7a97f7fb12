import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../apps/api/src/stand-in';
import { WEB_DIR } from '../../scripts/lib/webBuild';

/** Each worker has its own stand-in server, which serves the real web build. A page error fails the test. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startStandIn({ webDir: WEB_DIR });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  // The package's test points this at the server that it has installed.
  baseURL: ({ server }, provide) => provide(process.env.PREVIEW_URL ?? server.url),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Screens beneath the top one stay in the document, so these look only at what is showing. */
export const button = (page, name) =>
  page
    .getByRole('button', { name: name === 'Back' ? /^Back( to .+)?$/ : name, exact: typeof name === 'string' })
    .filter({ visible: true })
    .last();
export const text = (page, words) =>
  page
    .getByText(words, { exact: typeof words === 'string' })
    .filter({ visible: true })
    .last();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
