import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export const project = (name: string, include: string) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: { name, include: [include], testTimeout: 120_000, hookTimeout: 120_000 },
});

export default defineConfig({
  test: {
    projects: [
      project('shared', 'packages/shared/**/*.test.ts'),
      project('api', 'apps/api/**/*.test.ts'),
      project('phone-logic', 'apps/mobile/**/*.node.test.ts'),
    ],
  },
});
