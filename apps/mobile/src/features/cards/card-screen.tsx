import type { Flashcard } from '@cahier/core/content/items';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useChapter } from '../../data/catalogue/use-catalogue';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useWide } from '../../ui/use-wide';
import { ItemFooter } from '../report/item-footer';
import { CardActions } from './card-actions';
import { FlashcardView } from './flashcard-view';
import { cardStrings } from './strings';
import { useCardSide } from './use-card-side';
import type { Sitting } from './use-sitting';

interface Props {
  sitting: Sitting;
  card: Flashcard;
  title?: string;
  header?: ReactNode;
}

/** The sitting is compared by value, so that a card does not render again while its rating is stored. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return shallow(previous.sitting, next.sitting) && previous.title === next.title && previous.header === next.header;
}

/** The card that a sitting has reached. */
export const CardScreen = memo(function CardScreen({
  sitting: { remaining, isNew, ratedCount, rate },
  card,
  title,
  header,
}: Props): ReactNode {
  const t = useStrings(cardStrings);
  const hasKeyboard = useWide() && Platform.OS === 'web';
  const chapter = useChapter(card.chapterId).data;
  // A second look may follow the first at once, so the card's id alone does not tell two turns apart.
  const turn = `${ratedCount}/${card.id}`;
  const side = useCardSide(turn);
  const heading = joinFacts(chapter?.title, isNew && t.fresh, remaining[0]?.isSecondLook && t.secondLook);

  return (
    <Screen
      title={title}
      header={header}
      footer={
        <>
          <CardActions {...side} cardId={card.id} onRate={rate} />
          {hasKeyboard && (
            <Text variant="caption" color="soft" align="center">
              {t.keys}
            </Text>
          )}
        </>
      }
    >
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar value={ratedCount / (ratedCount + remaining.length)} label={t.progress} />
        </View>
        <Text variant="caption" color="soft">
          {t.left(remaining.length)}
        </Text>
      </View>
      <FlashcardView key={turn} {...side} card={card} heading={heading} />
      <ItemFooter item={card} />
    </Screen>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1 },
});
