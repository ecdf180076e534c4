import type { DocumentPickerAsset } from 'expo-document-picker';

/** In a browser the picker has already read it, as a data URL. */
export function readPickedFile({ base64 = '' }: DocumentPickerAsset): Promise<string> {
  return Promise.resolve(base64.split(',')[1] ?? '');
}
