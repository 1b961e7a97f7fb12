import { buffer } from 'node:stream/consumers';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export type FileStore = {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array>;
  /** Removes a folder and all that is in it. One that does not exist is no fault. */
  removeFolder(folder: string): Promise<void>;
};

export type S3Settings = {
  bucket: string;
  endpoint?: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

// Folders are named by UUIDs alone. S3 removes by prefix, and no UUID is the prefix of another.
export const materialFolder = (accountId: string, materialId: string) => `${accountId}/${materialId}`;
export const uploadFolder = (accountId: string, materialId: string, uploadId: string) =>
  `${materialFolder(accountId, materialId)}/${uploadId}`;
export const fileKey = (folder: string, index: number) => `${folder}/file-${index}`;
export const imageKey = (folder: string, name: string) => `${folder}/images/${name}`;

const storeOn = (disk: Disk): FileStore => ({
  put: (key, bytes) => disk.put(key, bytes),
  // For an empty file, `getBytes` returns 64 KB of whatever was in memory.
  get: async (key) => buffer(await disk.getStream(key)),
  removeFolder: (folder) => disk.deleteAll(folder),
});

export const folderStore = (location: string): FileStore =>
  storeOn(new Disk(new FSDriver({ location, visibility: 'private' })));

export async function s3Store({ bucket, endpoint, region, ...credentials }: S3Settings): Promise<FileStore> {
  const { S3Driver } = await import('flydrive/drivers/s3');
  const driver = new S3Driver({
    bucket,
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    visibility: 'private',
    supportsACL: false,
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });
  return storeOn(new Disk(driver));
}

export function memoryStore(): FileStore & { keys(): string[] } {
  const files = new Map<string, Uint8Array>();
  return {
    keys: () => [...files.keys()],
    put: async (key, bytes) => void files.set(key, Uint8Array.from(bytes)),
    get: async (key) => {
      const bytes = files.get(key);
      if (!bytes) throw new Error(`No file at ${key}`);
      return bytes.slice();
    },
    removeFolder: async (folder) => {
      for (const key of files.keys()) if (key.startsWith(`${folder}/`)) files.delete(key);
    },
  };
}
