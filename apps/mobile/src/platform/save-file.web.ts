const TIME_TO_START_MS = 60_000;

export function saveFile(name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_START_MS);
  return Promise.resolve();
}
