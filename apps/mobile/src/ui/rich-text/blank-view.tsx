import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../icon';
import { fonts, radius, space } from '../theme';
import { BLANK_COLORS, BLANK_NAME_SCALE } from './blanks';
import { FormulaDrawing } from './formula-drawing';
import type { Look } from './look';
import { useTypeset } from './use-compiler';

export const BLANK_WIDTH_EM = 2.4;
/** The width that a filled blank adds to its value: its name, its padding and its icon. */
export const BLANK_MARGINS_EM = 2.2;

/** A box that shows its name, which shrinks into a corner once the student fills it in. */
export function BlankView({ name, look }: { name: string; look: Look }): ReactNode {
  const { colors, fontSize } = look;
  const { text, tex, state } = look.blanks?.[name] ?? {};
  const result = useTypeset(tex);
  const tone = BLANK_COLORS[state ?? 'idle'];
  const box = {
    minWidth: fontSize * BLANK_WIDTH_EM,
    backgroundColor: colors[tone.ground],
    borderColor: colors[tone.edge],
  };
  return (
    <View style={[styles.box, box, !text && !state && styles.empty]}>
      {text ? (
        <Text
          allowFontScaling={false}
          style={[styles.name, { fontSize: fontSize * BLANK_NAME_SCALE, color: colors[tone.text] }]}
        >
          {name}
        </Text>
      ) : null}
      {result?.ok ? (
        <FormulaDrawing pieces={result.formula.pieces} look={{ ...look, glyphs: result.glyphs, color: tone.text }} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[
            styles.text,
            { fontSize, fontFamily: text ? look.fontFamily : fonts.italic, color: colors[tone.text] },
          ]}
        >
          {text || name}
        </Text>
      )}
      {state === 'right' || state === 'wrong' ? (
        <Icon icon={state === 'right' ? Check : X} size={fontSize * 0.85} color={tone.text} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.sm,
  },
  empty: { borderStyle: 'dashed' },
  name: { alignSelf: 'flex-start', marginRight: 2, fontFamily: fonts.italic },
  text: { flexShrink: 1 },
});
