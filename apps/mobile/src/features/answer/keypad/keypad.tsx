import type { KeypadLayout } from '@cahier/core/keypad/layout';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { haptic } from '../../../platform/haptics';
import { keepsInputFocus } from '../../../platform/input-focus';
import { Text } from '../../../ui/text';
import { fontScales, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useStableHandler } from '../../../ui/use-stable-handler';
import { Key, keyStyles } from './key';
import { keyNames } from './strings';

type Page = keyof KeypadLayout;

const NEXT_PAGE: Record<Page, Page> = { main: 'symbols', symbols: 'letters', letters: 'main' };
const EDITING_KEYS = ['left', 'right', 'erase'];

interface Props {
  layout: KeypadLayout;
  isCode: boolean;
  onKey: (key: string) => void;
  action: { label: string; onPress: () => void; disabled?: boolean };
}

export function Keypad({ layout, isCode, onKey, action }: Props): ReactNode {
  const { colors } = useTheme();
  const names = useStrings(keyNames);
  const [page, setPage] = useState<Page>('main');
  const [shifted, setShifted] = useState(false);

  const onPress = useStableHandler((key: string) => {
    haptic('tap');
    setShifted(key === 'shift' && !shifted);
    if (key === 'shift') return;
    if (key === NEXT_PAGE[page]) return setPage(key);
    onKey(key);
    if (!EDITING_KEYS.includes(key)) setPage('main');
  });

  const letters = layout.letters.map((row) => row.map((letter) => (shifted ? letter.toUpperCase() : letter)));
  const rows = page === 'letters' ? [...letters.slice(0, -1), ['shift', ...(letters.at(-1) ?? [])]] : layout[page];
  const keys = (row: string[]) => row.map((name) => <Key key={name} name={name} isCode={isCode} onPress={onPress} />);

  return (
    <View role="group" aria-label={names.keypad} style={styles.keypad} {...keepsInputFocus}>
      {rows.map((row) => (
        <View key={row.join()} style={styles.row}>
          {keys(row)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={[styles.row, styles.editing]}>{keys([NEXT_PAGE[page], ...EDITING_KEYS])}</View>
        <Touchable
          aria-label={action.label}
          disabled={action.disabled}
          onPress={() => action.onPress()}
          style={[keyStyles.target, styles.action]}
        >
          <View style={[keyStyles.cap, { backgroundColor: colors.ink }, action.disabled && styles.disabled]}>
            <Text variant="strong" color="onInk" numberOfLines={1} maxFontSizeMultiplier={fontScales.maxInGrid}>
              {action.label}
            </Text>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { padding: space.xs },
  row: { flexDirection: 'row' },
  editing: { width: '66.667%' },
  action: { flexBasis: 'auto' },
  disabled: { opacity: 0.45 },
});
