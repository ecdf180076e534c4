import type { StoredImage } from '@cahier/core/api/authoring';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { pickImage } from '../pick-file';
import { useAction } from '../server';
import type { InsertSheetProps } from './snippet-sheet';
import { insertStrings } from './strings';

export function ImageSheet({ onInsert, onClose }: InsertSheetProps): ReactNode {
  const t = useStrings(insertStrings);
  const { run, busy } = useAction();
  const [image, setImage] = useState<StoredImage>();
  const [description, setDescription] = useState('');

  const choose = () =>
    run(async (post) => {
      const file = await pickImage();
      if (file) setImage(await post<StoredImage>('/images', { file }));
    });
  // The bracket of an interval would end the description.
  const escaped = description.trim().replaceAll('[', '&#91;').replaceAll(']', '&#93;');
  const insert = () => image && onInsert({ kind: 'block', text: `![${escaped}](image:${image.id})` });

  return (
    <Sheet
      visible
      title={t.tools.image}
      onClose={onClose}
      footer={<Button label={t.insert} disabled={!image || !escaped} onPress={insert} />}
    >
      {image ? (
        <Image aria-label={t.tools.image} source={{ uri: image.uri }} resizeMode="contain" style={styles.image} />
      ) : (
        <Text color="soft">{t.imageRule}</Text>
      )}
      <Button variant="secondary" icon={ImagePlus} label={t.chooseImage} busy={busy} onPress={choose} />
      <TextField label={t.description} hint={t.descriptionHint} value={description} onChangeText={setDescription} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { height: 200 },
});
