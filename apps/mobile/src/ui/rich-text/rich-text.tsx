import type { Document } from '@cahier/richtext/document';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Blocks } from './block-view';
import { type LookProps, useLook } from './look';

interface Props extends LookProps {
  document: Document;
}

export const RichText = memo(function RichText({ document, ...props }: Props): ReactNode {
  const look = useLook(document, props);
  return (
    <View style={styles.blocks}>
      <Blocks blocks={document.blocks} look={look} />
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { gap: space.md, flexShrink: 1, maxWidth: '100%' },
});
