import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useTheme } from './theme';

/** Import each from its own file, `lucide-react-native/icons/NAME`: the package's index would bundle them all. */
export type IconShape = LucideIcon;

interface Props {
  icon: IconShape;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ icon: Shape, size = 22, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} />
    </View>
  );
});
