import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './read-picked-file';

/** Uses the document picker, because the web build of expo-image-picker cannot restrict the formats. */
export async function openImagePicker(): Promise<string | undefined> {
  const { assets } = await getDocumentAsync({ type: ['image/png', 'image/jpeg'], base64: true });
  const asset = assets?.[0];
  return asset && readPickedFile(asset);
}
