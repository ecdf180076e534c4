import { canOpen } from '@cahier/core/content/access';
import type { ItemSummary } from '@cahier/core/content/items';
import { stateOf } from '@cahier/core/study/progress';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { Row } from '../../ui/list';
import { ITEM_ICONS } from './item-icons';
import { contentStrings } from './strings';
import { useOpenItem } from './use-open-item';

const MARKS = {
  locked: { icon: Lock, iconColor: 'soft' },
  video: { icon: ITEM_ICONS.video, iconColor: 'ink' },
  notStarted: { icon: Circle, iconColor: 'soft' },
  read: { icon: CircleCheck, iconColor: 'right' },
  solved: { icon: CircleCheck, iconColor: 'right' },
  unsolved: { icon: RotateCcw, iconColor: 'wrong' },
} as const;

export function ItemRow({ item, chapterId }: { item: ItemSummary; chapterId: string }): ReactNode {
  const t = useStrings(contentStrings);
  const tier = useTier();
  const state = useRecords((records) => stateOf(item, records, tier));
  const openItem = useOpenItem();
  const locked = !canOpen(item, tier);
  const mark = item.type === 'video' ? 'video' : state;
  const length = item.minutes ? t.minutes(item.minutes) : '';
  return (
    <Row
      {...MARKS[locked ? 'locked' : mark]}
      title={item.title}
      subtitle={joinFacts(t.states[state] || length, locked && t.premium)}
      trailing={null}
      onPress={() => openItem(item, chapterId)}
    />
  );
}
