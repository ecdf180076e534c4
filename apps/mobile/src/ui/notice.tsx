import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { radius, space } from './theme';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './use-announcement';

interface Props {
  icon: IconShape;
  title: string;
  message?: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A banner within a screen. Screen readers announce it when it appears. */
export function Notice({ icon, title, message, tone = 'ink', trailing }: Props): ReactNode {
  const { text } = TONES[tone];
  useAnnouncement(message ? `${title}\n${message}` : title);
  return (
    <Card role="status" tone={tone} style={styles.notice}>
      <Icon icon={icon} size={20} color={text} />
      <View style={styles.words}>
        <Text variant="label" color={text}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.md },
  words: { flex: 1 },
});
