const urlsByBytes = new WeakMap<Uint8Array, string>();
const urlRegistry = new FinalizationRegistry<string>((url) => URL.revokeObjectURL(url));

/** Returns the same URL for the same array, and revokes it once the array is garbage collected. */
export function getObjectUrl(bytes: Uint8Array<ArrayBuffer>, mimeType: string): string {
  const existingUrl = urlsByBytes.get(bytes);
  if (existingUrl !== undefined) return existingUrl;

  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  urlsByBytes.set(bytes, url);
  urlRegistry.register(bytes, url);
  return url;
}
