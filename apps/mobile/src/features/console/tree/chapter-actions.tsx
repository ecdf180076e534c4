import type { ItemEntry } from '@cahier/core/api/authoring';
import { STARTERS } from '@cahier/core/authoring/starters';
import { ITEM_TYPES, type ItemType } from '@cahier/core/content/source';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { saveFile } from '../../../platform/save-file';
import { Chip } from '../../../ui/chip';
import { ITEM_ICONS } from '../../content/item-icons';
import { contentStrings } from '../../content/strings';
import { createItem } from '../create-item';
import { importStrings } from '../import/strings';
import { editorHref } from '../links';
import { Menu } from '../parts/menu';
import { leftToReview } from '../review-order';
import { useAction } from '../server';
import { consoleStrings } from '../strings';
import { treeStrings } from './strings';

export function ChapterActions({ chapterId, entries }: { chapterId: string; entries: ItemEntry[] }): ReactNode {
  const t = useStrings(treeStrings);
  const common = useStrings(consoleStrings);
  const imports = useStrings(importStrings);
  const { types } = useStrings(contentStrings);
  const adding = useAction();
  const exporting = useAction();
  const [isChoosing, setChoosing] = useState(false);
  const unread = leftToReview(entries);
  const [firstUnread] = unread;

  const add = (type: ItemType) =>
    adding.run(async (post) => {
      const source = { ...STARTERS[type], type, isPremium: type !== 'video', skills: [] };
      router.push(editorHref(await createItem(post, chapterId, source)));
    });
  const exportChapter = () =>
    exporting.run(async (_post, api) => {
      const { file } = await api.request<{ file: string }>('GET', `/authoring/chapters/${chapterId}/export`);
      await saveFile(
        `${chapterId}.zip`,
        'application/zip',
        Uint8Array.from(atob(file), (character) => character.charCodeAt(0)),
      );
    });

  return (
    <>
      <Chip
        tone="solid"
        icon={Plus}
        label={common.add}
        spokenLabel={t.addItem}
        busy={adding.busy}
        onPress={() => setChoosing(true)}
      />
      {firstUnread && (
        <Chip
          icon={BadgeCheck}
          label={t.review(unread.length)}
          onPress={() => router.push(editorHref(firstUnread.id, { review: true }))}
        />
      )}
      <Chip icon={FileUp} label={imports.title} onPress={() => router.push(`/console/import?chapter=${chapterId}`)} />
      <Chip icon={FileDown} label={t.export} busy={exporting.busy} onPress={exportChapter} />
      {isChoosing && (
        <Menu
          title={t.addItem}
          entries={ITEM_TYPES.map((type) => ({
            icon: ITEM_ICONS[type],
            title: types[type],
            subtitle: t.typeHints[type],
            onPress: () => add(type),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
