import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { ItemSummary } from '@cahier/core/content/items';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useSave } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { haptic } from '../../platform/haptics';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { goBack } from '../../ui/go-back';
import { space } from '../../ui/theme';
import { useShortcuts } from '../../ui/use-shortcuts';
import { nextToDo, studyPath } from '../content/course-order';
import { chapterHref } from '../content/links';
import { contentStrings } from '../content/strings';
import { useOpenItem } from '../content/use-open-item';
import { readerStrings } from './strings';

/** "Mark as read", then what comes next, with a way to undo the mark. */
export function ReaderAction({ item, chapter }: { item: ItemSummary; chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(readerStrings);
  const { states } = useStrings(contentStrings);
  const progress = useRecords((records) => records.progress);
  const next = nextToDo(studyPath(chapter), { progress }, useTier(), item.id);
  const save = useSave();
  const openItem = useOpenItem();
  const isRead = progress[item.id]?.state === 'read';

  async function mark(state: 'read' | 'notStarted'): Promise<void> {
    if (await save({ type: 'markItem', itemId: item.id, state })) haptic('tap');
  }
  const onward = next
    ? { label: t.next(next.title), onPress: () => openItem(next, chapter.id, { replace: true }) }
    : { label: t.finish, onPress: () => goBack(chapterHref(chapter.id)) };
  const action = isRead ? onward : { label: t.markRead, onPress: () => void mark('read') };
  useShortcuts({ Enter: action.onPress });

  return (
    <View style={styles.actions}>
      {isRead && (
        <Chip icon={CircleCheck} tone="right" label={states.read} selected onPress={() => void mark('notStarted')} />
      )}
      <Button {...action} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1 },
});
