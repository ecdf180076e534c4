import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/icon-button';
import { space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { layout } from '../parts/layout';
import { useAction } from '../server';
import { treeStrings } from './strings';

export interface Place {
  index: number;
  count: number;
}

interface Props {
  /** Under `/authoring`. */
  path: string;
  name: string;
  leading: ReactNode;
  badges: ReactNode;
  isOpen?: boolean;
  /** Shows the arrows that move the row. */
  place?: Place;
  onPress: () => void;
  children: ReactNode;
}

export function TreeRow({ path, name, leading, badges, isOpen, place, onPress, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.line }, isOpen && { backgroundColor: colors.inkTint }]}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => onPress()}
        style={styles.main}
        activeStyle={!isOpen && { backgroundColor: colors.well }}
      >
        {leading}
        <View style={[layout.fill, layout.wrap]}>
          <View style={styles.name}>{children}</View>
          <View style={[layout.wrap, styles.badges]}>{badges}</View>
        </View>
      </Touchable>
      {place && <Arrows path={path} name={name} {...place} />}
    </View>
  );
}

function Arrows({ path, name, index, count }: Pick<Props, 'path' | 'name'> & Place): ReactNode {
  const t = useStrings(treeStrings);
  const { run } = useAction();
  const move = (to: number) => run((post) => post(`${path}/move`, { to }));
  return (
    <>
      <IconButton icon={ArrowUp} label={t.moveUp(name)} disabled={index === 0} onPress={() => move(index - 1)} />
      <IconButton
        icon={ArrowDown}
        label={t.moveDown(name)}
        disabled={index === count - 1}
        onPress={() => move(index + 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineOffset: -3,
  },
  // The badges sit at the end of a wide row, and under the name in a narrow one.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  badges: { flexShrink: 1, columnGap: 6 },
});
