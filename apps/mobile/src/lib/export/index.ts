import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a JSON file to the share sheet. The copy in the cache stays, as Android's receiver reads it later. */
export async function offerJsonFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function forgetJsonFile(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
