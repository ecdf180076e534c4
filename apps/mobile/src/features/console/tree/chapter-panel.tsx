import type { ChapterRecord, ItemEntry } from '@cahier/core/api/authoring';
import { ITEM_TYPES } from '@cahier/core/content/source';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { List } from '../../../ui/list';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { useRenderLimit } from '../../../ui/use-render-limit';
import { NotReady } from '../../content/not-ready';
import { layout } from '../parts/layout';
import { useEntries } from '../server';
import { ChapterActions } from './chapter-actions';
import { EntryRow } from './entry-row';
import { PublishPrompts } from './publish-prompts';
import { ReviewRing } from './review-ring';
import { treeStrings } from './strings';

/** About one screen. */
const INITIAL_GROUP_COUNT = 2;

export function ChapterPanel({ chapter }: { chapter: ChapterRecord }): ReactNode {
  const t = useStrings(treeStrings);
  const {
    draft: { id, title, theme },
    counts,
    version,
  } = chapter;
  const loaded = useEntries(id);
  const entries = loaded.data?.items ?? [];
  const [isReordering, setReordering] = useState(false);

  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="soft">
            {joinFacts(
              theme,
              version > 0 && t.version(version),
              counts.published > 0 && t.reviewedCount(counts.reviewed, counts.published),
            )}
          </Text>
        </View>
        <IconButton icon={Settings2} label={t.settings} onPress={() => router.push(`/console/chapter/${id}`)} />
        <ReviewRing counts={counts} size={52} />
      </View>
      <View style={layout.wrap}>
        <ChapterActions chapterId={id} entries={entries} />
        {entries.length > 1 && (
          <Chip
            icon={ArrowDownUp}
            label={t.reorder}
            selected={isReordering}
            onPress={() => setReordering(!isReordering)}
          />
        )}
      </View>
      <PublishPrompts chapter={chapter} entries={entries} />
      {loaded.status !== 'ready' && <NotReady {...loaded} />}
      {loaded.data?.total === 0 && <EmptyState icon={BookOpen} title={t.noItems} message={t.noItemsBody} />}
      {entries.length > 0 && <EntryGroups entries={entries} isReordering={isReordering} />}
    </>
  );
}

function EntryGroups({ entries, isReordering }: { entries: ItemEntry[]; isReordering: boolean }): ReactNode {
  const t = useStrings(treeStrings);
  const types = ITEM_TYPES.filter((type) => entries.some((entry) => entry.type === type));
  return types.slice(0, useRenderLimit(INITIAL_GROUP_COUNT)).map((type) => {
    const group = entries.filter((entry) => entry.type === type);
    return (
      <List key={type} title={t.groups[type]}>
        {group.map((entry, index) => (
          <EntryRow key={entry.id} entry={entry} place={isReordering ? { index, count: group.length } : undefined} />
        ))}
      </List>
    );
  });
}
