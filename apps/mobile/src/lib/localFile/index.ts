import { File } from 'expo-file-system';

export const bytesAt = (uri: string): Promise<Uint8Array<ArrayBuffer>> => new File(uri).bytes();
