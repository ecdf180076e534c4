import type { SnippetMenu } from '@cahier/core/authoring/snippet-menus';
import { insertSnippet, type Snippet } from '@cahier/core/authoring/snippets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../../ui/font-scale';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { Markdown } from '../parts/markdown';

export interface InsertSheetProps {
  onInsert: (snippet: Snippet) => void;
  onClose: () => void;
}

const TILE_WIDTH = 135;

interface Props extends InsertSheetProps {
  title: string;
  menu: SnippetMenu;
  isDrawn?: boolean;
}

export function SnippetSheet({ title, menu, isDrawn, onInsert, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  const flexBasis = TILE_WIDTH * useFontScale();
  return (
    <Sheet visible title={title} onClose={onClose}>
      <View style={styles.tiles}>
        {menu.map((snippet) => (
          <Touchable
            key={snippet.title}
            aria-label={snippet.title}
            onPress={() => onInsert(snippet)}
            style={[styles.tile, { flexBasis, backgroundColor: colors.card, borderColor: colors.line }]}
            activeStyle={{ borderColor: colors.ink }}
          >
            {isDrawn && <Markdown align="center" text={insertSnippet('', { start: 0, end: 0 }, snippet).text} />}
            <Text variant="label" color={isDrawn ? 'soft' : 'text'} align="center">
              {snippet.title}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
