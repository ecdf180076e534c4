import type { Flashcard } from '@cahier/core/content/items';
import type { Rating } from '@cahier/core/study/scheduling';
import type { ComponentProps, ReactNode } from 'react';
import { useChapter } from '../../../data/catalogue/use-catalogue';
import { useSave } from '../../../data/records/use-save';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { CardActions } from '../../cards/card-actions';
import { FlashcardView } from '../../cards/flashcard-view';
import { useCardSide } from '../../cards/use-card-side';
import { ItemFooter } from '../../report/item-footer';

interface Props {
  card: Flashcard;
  /** Identifies this step of the session. */
  turn: string;
  header: ComponentProps<typeof Header>;
  /** Called once the rating is stored. */
  onRated: (rating: Rating) => void;
}

export function CardStep({ card, turn, header, onRated }: Props): ReactNode {
  const save = useSave();
  const chapter = useChapter(card.chapterId).data;
  const side = useCardSide(turn);
  const rate = async (rating: Rating) => {
    if (await save({ type: 'rateCard', cardId: card.id, rating })) onRated(rating);
  };
  return (
    <Screen
      header={<Header {...header} />}
      footer={<CardActions {...side} cardId={card.id} onRate={(rating) => void rate(rating)} />}
    >
      <FlashcardView key={turn} {...side} card={card} heading={chapter?.title ?? ''} />
      <ItemFooter item={card} />
    </Screen>
  );
}
