import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { radius, space, useTheme } from '../../ui/theme';
import { TONES } from '../../ui/tones';
import { Touchable } from '../../ui/touchable';
import { answerStrings } from './strings';

const BOXES = { radio: { on: CircleDot, off: Circle }, checkbox: { on: SquareCheck, off: Square } };
const MARKS = { right: CircleCheck, wrong: CircleX };

interface Props {
  role: 'radio' | 'checkbox';
  checked: boolean;
  mark?: 'right' | 'wrong';
  /** Without it, the option can no longer be changed. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A choice whose content is rich text. */
export function Option({ role, checked, mark, onPress, style, children }: Props): ReactNode {
  const t = useStrings(answerStrings);
  const { colors } = useTheme();
  const tone = mark ?? (checked ? 'ink' : undefined);
  const ground = {
    backgroundColor: colors[TONES[tone ?? 'plain'].ground],
    borderColor: checked && tone ? colors[tone] : colors.line,
  };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.option, ground, style]}
    >
      {mark ? (
        <View role="img" aria-label={mark === 'right' ? t.rightChoice : t.wrongChoice}>
          <Icon icon={MARKS[mark]} color={mark} />
        </View>
      ) : (
        <Icon icon={BOXES[role][checked ? 'on' : 'off']} color={tone ?? 'outline'} />
      )}
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: radius.md + 2,
  },
  content: { flex: 1 },
});
