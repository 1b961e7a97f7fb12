import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { fileKey, folderStore, imageKey, materialFolder, memoryStore, s3Store, uploadFolder } from './files';

const folder = mkdtempSync(join(tmpdir(), 'pilfer-files-'));
afterAll(() => rmSync(folder, { recursive: true }));

const stores = { folder: () => folderStore(folder), memory: memoryStore };
if (process.env.TEST_S3_URL) {
  const {
    origin: endpoint,
    pathname,
    username: accessKeyId,
    password: secretAccessKey,
  } = new URL(process.env.TEST_S3_URL);
  stores.s3 = () => s3Store({ endpoint, bucket: pathname.slice(1), region: 'us-east-1', accessKeyId, secretAccessKey });
}

test.each(Object.keys(stores))('the %s store removes one material or one account, and no more', async (kind) => {
  const store = await stores[kind]();
  const [ada, ben, first, second, upload] = Array.from({ length: 5 }, () => crypto.randomUUID());
  const keys = [
    fileKey(uploadFolder(ada, first, upload), 0),
    imageKey(uploadFolder(ada, first, upload), 'figure-1.jpg'),
    fileKey(uploadFolder(ada, second, upload), 0),
    fileKey(uploadFolder(ben, first, upload), 0),
  ];
  for (const [index, key] of keys.entries()) await store.put(key, Uint8Array.of(index, 255));
  const held = () =>
    Promise.all(
      keys.map((key) =>
        store.get(key).then(
          ([index]) => index,
          () => null,
        ),
      ),
    );

  expect(await held()).toEqual([0, 1, 2, 3]);
  await store.removeFolder(materialFolder(ada, first));
  expect(await held()).toEqual([null, null, 2, 3]);
  await store.removeFolder(ada);
  await store.removeFolder(ada);
  expect(await held()).toEqual([null, null, null, 3]);
  await store.removeFolder(ben);
});

test.each(Object.keys(stores))('the %s store gives an empty file back empty', async (kind) => {
  const store = await stores[kind]();
  const account = crypto.randomUUID();
  await store.put(fileKey(account, 0), new Uint8Array());
  expect(await store.get(fileKey(account, 0))).toHaveLength(0);
  await store.removeFolder(account);
});
