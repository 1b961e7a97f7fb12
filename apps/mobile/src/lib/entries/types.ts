export type Entry = [key: string, value: string];

/** Small pieces of text that outlive the app. Each entry is written whole or not at all. */
export type Entries = {
  get(key: string): Promise<string | null>;
  readAll(prefix: string): Promise<Entry[]>;
  write(entries: Entry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
};
