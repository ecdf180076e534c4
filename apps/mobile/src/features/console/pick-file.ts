import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '../../data/api/api-client';
import { openImagePicker } from '../../platform/image-picker';
import { readPickedFile } from '../../platform/read-picked-file';

export interface PickedFile {
  name: string;
  base64: string;
}

/** Throws the error that the server would return, so that an oversized file is never uploaded. */
function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= AUTHORING_LIMITS.fileBytes) return;
  throw new ApiError(413, 'too_large', `The file has ${sizeBytes} bytes; the limit is ${AUTHORING_LIMITS.fileBytes}.`);
}

/** Returns undefined if the author cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
  if (!asset) return undefined;
  checkFileSize(asset.size ?? 0);
  return { name: asset.name, base64: await readPickedFile(asset) };
}

/** Returns the image in base64, or undefined if the author cancels. */
export async function pickImage(): Promise<string | undefined> {
  const base64 = await openImagePicker();
  if (base64) checkFileSize(countDecodedBytes(base64));
  return base64;
}

function countDecodedBytes(base64: string): number {
  return Math.floor((base64.replaceAll('=', '').length * 3) / 4);
}
