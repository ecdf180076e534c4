import { entryTex } from '@cahier/core/keypad/print-entry';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { useFontScale } from '../../../ui/font-scale';
import { Icon, type IconShape } from '../../../ui/icon';
import { FormulaView } from '../../../ui/rich-text/formula-view';
import { useCompiler } from '../../../ui/rich-text/use-compiler';
import { Text } from '../../../ui/text';
import { fontScales, radius, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { keyNames } from './strings';

const ICONS: Record<string, IconShape> = { left: ArrowLeft, right: ArrowRight, erase: Delete, shift: ArrowBigUp };
const PAGE_FACES: Record<string, string> = { main: '123', symbols: '{ ; }', letters: 'abc' };
const STRUCTURE_FACES: Record<string, { tex: string; plain: string }> = {
  fraction: { tex: '\\frac{\\square}{\\square}', plain: '/' },
  power: { tex: '\\square^{\\square}', plain: '^' },
  index: { tex: '\\square_{\\square}', plain: '_' },
  root: { tex: '\\sqrt{\\square}', plain: '√' },
  abs: { tex: '|\\square|', plain: '| |' },
};

interface Props {
  name: string;
  /** Python's keys show their own text. */
  isCode: boolean;
  onPress: (name: string) => void;
}

export const Key = memo(function Key({ name, isCode, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const spoken = useStrings(keyNames)[name] ?? name;
  return (
    <Touchable aria-label={spoken} onPress={() => onPress(name)} style={keyStyles.target}>
      <View aria-hidden style={[keyStyles.cap, { backgroundColor: /^[\d,.]$/.test(name) ? colors.card : colors.page }]}>
        <Face name={name} isCode={isCode} />
      </View>
    </Touchable>
  );
});

function Face({ name, isCode }: Omit<Props, 'onPress'>): ReactNode {
  const { typeset } = useCompiler();
  // `FormulaView` multiplies its size by the font scale, with no limit.
  const formulaSize = 19 * Math.min(1, fontScales.maxInGrid / useFontScale());
  const [icon, page, structure] = [ICONS[name], PAGE_FACES[name], isCode ? undefined : STRUCTURE_FACES[name]];
  if (icon) return <Icon icon={icon} size={20} />;
  const result = isCode || page ? undefined : typeset?.(structure?.tex ?? entryTex([name]));
  if (result?.ok) return <FormulaView formula={result.formula} glyphs={result.glyphs} size={formulaSize} />;
  return (
    <Text
      variant={page || name.length > 2 ? 'label' : 'reading'}
      color={page ? 'ink' : 'text'}
      numberOfLines={1}
      maxFontSizeMultiplier={fontScales.maxInGrid}
    >
      {page ?? structure?.plain ?? name}
    </Text>
  );
}

export const keyStyles = StyleSheet.create({
  // The gaps between caps belong to the targets, so that no tap falls between two keys.
  target: { flex: 1, minHeight: 48, padding: 2.5 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm + 2,
    overflow: 'hidden',
    // The face is replaced when the typesetter loads. A tap whose target is removed midway would be lost.
    pointerEvents: 'none',
  },
});
