import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** Opens the system's photo picker, which needs no permission. Returns the image in base64, or undefined if cancelled. */
export async function openImagePicker(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // The server cannot decode HEIC. iOS converts it to JPEG in this mode, and Android does when `quality` is below 1.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.9,
  });
  const asset = assets?.[0];
  return asset && new File(asset.uri).base64();
}
