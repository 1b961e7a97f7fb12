/** The lines of text in a photo. Only an iPhone can read one by itself: elsewhere this is null. */
export const recogniseLines: ((uri: string) => Promise<string[]>) | null = null;
