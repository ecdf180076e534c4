import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { sizes, space } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A lesser way out of a screen: it reads as text, and is as tall as a button. */
export function TextLink({ label, onPress, disabled }: Props): ReactNode {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color={disabled ? 'soft' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextLinks({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.links}>{children}</View>;
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
});
