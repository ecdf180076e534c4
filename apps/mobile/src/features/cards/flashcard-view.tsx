import type { Flashcard } from '@cahier/core/content/items';
import { plainText } from '@cahier/richtext/plain-text';
import type { ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { liveRegionProps } from '../../ui/announcements';
import { Card } from '../../ui/card';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { useChangeAnnouncement } from '../../ui/use-announcement';
import { useEasedValue } from '../../ui/use-eased-value';
import { cardStrings } from './strings';

const TEXT_SIZE = 19;

interface Props {
  card: Pick<Flashcard, 'front' | 'back'>;
  /** Written above the red line, as on an index card. */
  heading: string;
  flipped: boolean;
  onFlip: () => void;
}

export function FlashcardView({ card, heading, flipped, onFlip }: Props): ReactNode {
  const t = useStrings(cardStrings);
  const { colors } = useTheme();
  useChangeAnnouncement(flipped ? plainText(card.back.blocks) : undefined);
  return (
    // Not a button for screen readers, which must reach the text inside. They flip with the button below the card.
    <Pressable accessible={false} tabIndex={-1} onPress={onFlip} style={styles.grow}>
      <Turning key={String(flipped)} turns={flipped}>
        <Card style={styles.card}>
          <View style={[styles.heading, { borderColor: colors.margin }]}>
            <Text variant="label" color="soft">
              {heading}
            </Text>
          </View>
          <View style={styles.side}>
            <RichText document={card.front} size={flipped ? undefined : TEXT_SIZE} align="center" />
          </View>
          {flipped ? (
            <View {...liveRegionProps} style={[styles.side, styles.back, { backgroundColor: colors.inkTint }]}>
              <Text variant="label" color="ink" align="center">
                {t.answer}
              </Text>
              <RichText document={card.back} size={TEXT_SIZE} align="center" />
            </View>
          ) : (
            <Text variant="caption" color="soft" align="center" style={styles.hint}>
              {t.tapToFlip}
            </Text>
          )}
        </Card>
      </Turning>
    </Pressable>
  );
}

function Turning({ turns, children }: { turns: boolean; children: ReactNode }): ReactNode {
  const turned = useEasedValue(1, { from: turns ? 0 : 1, durationMs: 260 });
  const rotateY = turned.interpolate({ inputRange: [0, 1], outputRange: ['-80deg', '0deg'] });
  return (
    <Animated.View style={[styles.grow, { transform: [{ perspective: 1600 }, { rotateY }] }]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0, borderRadius: radius.xl, overflow: 'hidden' },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md, borderBottomWidth: 1.5 },
  side: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.lg },
  back: { flexGrow: 3 },
  hint: { padding: space.lg },
});
