import { hasStudied } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useItemSummary } from '../../data/catalogue/use-catalogue';
import { usePreloadedPack } from '../../data/packs/use-pack';
import { useRecords, useSetting } from '../../data/records/use-records';
import { useReviewQueue } from '../../data/records/use-review-queue';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { ITEM_ICONS } from '../content/item-icons';
import { contentStrings } from '../content/strings';
import { useOpenItem } from '../content/use-open-item';
import { homeStrings } from './strings';

/** Where the student left off, and the cards that wait for them. */
export function Resume(): ReactNode {
  const t = useStrings(homeStrings);
  const { types } = useStrings(contentStrings);
  const last = useItemSummary(useSetting('lastItemId')).data;
  const dueCount = useReviewQueue().length;
  const showsCards = useRecords(hasStudied) || dueCount > 0;
  const openItem = useOpenItem();
  usePreloadedPack(last?.chapter.id);
  if (!last && !showsCards) return null;
  return (
    <List>
      {last && (
        <Row
          icon={ITEM_ICONS[last.item.type]}
          overline={t.continue}
          title={last.item.title || joinFacts(types[last.item.type], last.chapter.title)}
          onPress={() => openItem(last.item, last.chapter.id)}
        />
      )}
      {showsCards && (
        <Row
          icon={ITEM_ICONS.card}
          overline={t.today}
          title={t.cardsDue(dueCount)}
          onPress={() => router.navigate('/review')}
        />
      )}
    </List>
  );
}
