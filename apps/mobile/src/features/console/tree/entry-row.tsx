import type { ItemEntry } from '@cahier/core/api/authoring';
import { hasTitle } from '@cahier/core/content/source';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { ITEM_ICONS } from '../../content/item-icons';
import { contentStrings } from '../../content/strings';
import { editorHref } from '../links';
import { Badge, StatusBadge } from '../parts/badge';
import { Markdown } from '../parts/markdown';
import { consoleStrings } from '../strings';
import { useSlotName } from '../use-slot-name';
import { useHasUnsaved } from '../use-working-copy';
import { treeStrings } from './strings';
import { type Place, TreeRow } from './tree-row';

export function EntryRow({ entry, place }: { entry: ItemEntry; place?: Place }): ReactNode {
  const t = useStrings(treeStrings);
  const { reports, offer } = useStrings(consoleStrings);
  const { premium } = useStrings(contentStrings);
  const isUnsaved = useHasUnsaved(`/authoring/items/${entry.id}`);
  const getSlotName = useSlotName();
  const name = entry.label || t.untitled;
  return (
    <TreeRow
      path={`/items/${entry.id}`}
      name={name}
      place={place}
      leading={<Icon icon={ITEM_ICONS[entry.type]} size={20} color="ink" />}
      badges={
        <>
          {entry.reports > 0 && <Badge tone="wrong" label={reports(entry.reports)} />}
          {entry.hasOffer && <Badge tone="ink" label={offer} />}
          {entry.isReviewed && <Badge tone="ink" label={t.reviewed} />}
          {entry.slot ? <Badge label={getSlotName(entry.slot)} /> : null}
          {entry.isPremium && <Badge label={premium} />}
          <StatusBadge status={entry.status} isUnsaved={isUnsaved} />
        </>
      }
      onPress={() => router.push(editorHref(entry.id))}
    >
      {hasTitle(entry.type) ? <Text>{name}</Text> : <Markdown text={name} />}
    </TreeRow>
  );
}
