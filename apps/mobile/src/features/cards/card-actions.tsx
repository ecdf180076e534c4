import { type Rating, RATINGS } from '@cahier/core/study/scheduling';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { haptic } from '../../platform/haptics';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { type Tone, TONES } from '../../ui/tones';
import { Touchable } from '../../ui/touchable';
import { useLargeText } from '../../ui/use-large-text';
import { useShortcuts } from '../../ui/use-shortcuts';
import { cardStrings } from './strings';
import { useIntervalPreview } from './use-interval-preview';

const RATING_TONES: Record<Rating, Tone> = { again: 'wrong', hard: 'warning', good: 'solid', easy: 'right' };

interface Props {
  cardId: string;
  flipped: boolean;
  onFlip: () => void;
  onRate: (rating: Rating) => void;
}

/** Flip, then rate. */
export function CardActions({ cardId, flipped, onFlip, onRate }: Props): ReactNode {
  const t = useStrings(cardStrings);
  const rate = (rating: Rating) => {
    haptic('tap');
    onRate(rating);
  };
  useShortcuts(
    flipped
      ? { 1: () => rate('again'), 2: () => rate('hard'), 3: () => rate('good'), 4: () => rate('easy') }
      : { ' ': onFlip, Enter: onFlip },
  );
  if (!flipped) return <Button label={t.flip} onPress={onFlip} style={styles.tall} />;
  return <RatingButtons cardId={cardId} onRate={rate} />;
}

/** Each rating shows when it would bring the card back. */
function RatingButtons({ cardId, onRate }: Pick<Props, 'cardId' | 'onRate'>): ReactNode {
  const t = useStrings(cardStrings);
  const { colors } = useTheme();
  // With large text the four no longer fit in a row, and make two.
  const flexBasis = useLargeText() ? '40%' : '20%';
  const intervals = useIntervalPreview(cardId);
  return (
    <View style={styles.ratings}>
      {RATINGS.map((rating) => {
        const { ground, text } = TONES[RATING_TONES[rating]];
        const interval = t.days(intervals[rating]);
        return (
          <Touchable
            key={rating}
            aria-label={`${t.ratings[rating]}, ${interval}`}
            onPress={() => onRate(rating)}
            style={[styles.rating, styles.tall, { backgroundColor: colors[ground], flexBasis }]}
          >
            <Text variant="strong" color={text} style={styles.name}>
              {t.ratings[rating]}
            </Text>
            <Text variant="tiny" color={text}>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 58 },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  rating: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.md + 2,
  },
  name: { fontSize: 15 },
});
