import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '../../data/api/api-client';
import { readPickedFile } from '../../platform/read-picked-file';

export interface PickedFile {
  name: string;
  base64: string;
}

/** Undefined if the author cancels. A file that the server would refuse for its size is refused here, unsent. */
export async function pickFile(type: string[] = ['*/*']): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type, base64: true })).assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > AUTHORING_LIMITS.fileBytes) throw new ApiError(413, 'too_large', 'The file is too large.');
  return { name: asset.name, base64: await readPickedFile(asset) };
}
