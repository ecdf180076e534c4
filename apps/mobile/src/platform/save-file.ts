import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the user, through the system's share sheet. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  // It stays in the cache, since the app that receives it may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
