export const bytesAt = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
