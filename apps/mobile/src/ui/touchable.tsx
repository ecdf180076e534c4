import { type ReactNode, type Ref, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { getSpaceKeyProps } from './keyboard-access';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the dimming that shows a press or a hovering pointer. */
  activeStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be tapped: a button for screen readers, which shows that it is pressed. */
export function Touchable({ style, activeStyle, ...props }: Props): ReactNode {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...getSpaceKeyProps(props)}
      {...props}
      style={({ pressed }) => [
        style,
        hovered && !props.disabled && (activeStyle ?? styles.hovered),
        pressed && (activeStyle ?? styles.pressed),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Not `opacity`, which would take tinted labels below a contrast of 4.5.
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.65 },
});
