import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Card } from './card';
import { Text } from './text';
import { radius, space } from './theme';

interface Props {
  overline: string;
  title: string;
  subtitle: string;
  action: { label: string; onPress: () => void };
  /** An `IconButton`, at the top right. */
  corner?: ReactNode;
}

/** The one thing to do next, in ink. */
export function HeroCard({ overline, title, subtitle, action, corner }: Props): ReactNode {
  return (
    <Card tone="solid" style={styles.card}>
      <View style={[styles.words, corner !== undefined && styles.besideCorner]}>
        <Text variant="caption" color="onInk">
          {overline}
        </Text>
        <Text variant="heading" color="onInk">
          {title}
        </Text>
        <Text color="onInk">{subtitle}</Text>
      </View>
      <Button variant="inverse" {...action} />
      {corner !== undefined && <View style={styles.corner}>{corner}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderRadius: radius.xl },
  words: { gap: 2 },
  besideCorner: { paddingRight: space.xxl },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
