import { expect, test } from 'vitest';
import root from '../../../package.json';
import shared from '../../../packages/shared/package.json';
import api from '../package.json';

test('the packed server depends on what the workspace’s server does', () => {
  const { '@pilfer/shared': bundled, ...installed } = { ...shared.dependencies, ...api.dependencies };
  expect(root.dependencies).toEqual(installed);
});
