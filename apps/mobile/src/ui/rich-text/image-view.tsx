import type { Block } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../card';
import { radius, themes } from '../theme';
import { InlineText } from './inline-text';
import { type Look, labelLookOf } from './look';
import { strings } from './strings';

export function ImageView({ image, look }: { image: Extract<Block, { type: 'image' }>; look: Look }): ReactNode {
  const { missingImage } = useStrings(strings);
  const file = look.images?.[image.id];
  if (!file?.uri) {
    return (
      <Card tone="neutral">
        <InlineText content={[missingImage]} look={labelLookOf(look, 'soft')} />
        <InlineText content={[image.description]} look={look} />
      </Card>
    );
  }
  return (
    <Image
      accessible
      aria-label={image.description}
      source={{ uri: file.uri }}
      resizeMode="contain"
      style={[styles.image, { maxWidth: file.width, aspectRatio: file.width / file.height }]}
    />
  );
}

const styles = StyleSheet.create({
  // A teacher's drawing is often black on a transparent ground, which a dark page would swallow.
  image: { width: '100%', alignSelf: 'center', borderRadius: radius.md, backgroundColor: themes.light.colors.card },
});
