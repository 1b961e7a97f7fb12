/** Large things, in a folder for each material: its text, its files awaiting upload, its images. */
export type Files = {
  write(materialId: string, name: string, data: string | Uint8Array): Promise<void>;
  /** Copies a picked file out of the cache, which the system may empty at any time. */
  keep(materialId: string, name: string, sourceUri: string): Promise<void>;
  readText(materialId: string, name: string): Promise<string>;
  /** An address that an image or an upload can read, or null if there is no such file. */
  uriOf(materialId: string, name: string): Promise<string | null>;
  /** Without a name, removes the material's whole folder. What is already gone is no error. */
  remove(materialId: string, name?: string): Promise<void>;
  materialIds(): Promise<string[]>;
};
