import type { ChapterRecord } from '@cahier/core/api/authoring';
import type { Grade } from '@cahier/core/content/grades';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { List } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { Badge, StatusBadge } from '../parts/badge';
import { layout } from '../parts/layout';
import { consoleStrings } from '../strings';
import { useHasUnsaved } from '../use-working-copy';
import { NewChapterSheet } from './new-chapter-sheet';
import { ReviewRing } from './review-ring';
import { treeStrings } from './strings';
import { type Place, TreeRow } from './tree-row';

interface Props {
  grade: Grade;
  chapters: ChapterRecord[];
  openId?: string;
  onOpen: (id: string) => void;
}

export function ChapterList({ grade, chapters, ...opening }: Props): ReactNode {
  const t = useStrings(treeStrings);
  const [isReordering, setReordering] = useState(false);
  const [isCreating, setCreating] = useState(false);
  return (
    <>
      {chapters.length === 0 ? (
        <Text color="soft">{t.noChapter}</Text>
      ) : (
        <List title={t.chapters}>
          {chapters.map((chapter, index) => (
            <ChapterRow
              key={chapter.draft.id}
              chapter={chapter}
              place={isReordering ? { index, count: chapters.length } : undefined}
              {...opening}
            />
          ))}
        </List>
      )}
      <View style={layout.wrap}>
        <Chip icon={Plus} label={t.newChapter} onPress={() => setCreating(true)} />
        {chapters.length > 1 && (
          <Chip
            icon={ArrowDownUp}
            label={t.reorder}
            spokenLabel={t.reorderChapters}
            selected={isReordering}
            onPress={() => setReordering(!isReordering)}
          />
        )}
      </View>
      {isCreating && (
        <NewChapterSheet
          grade={grade}
          siblings={chapters}
          onCreated={opening.onOpen}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}

function ChapterRow({
  chapter,
  place,
  openId,
  onOpen,
}: Pick<Props, 'openId' | 'onOpen'> & { chapter: ChapterRecord; place?: Place }): ReactNode {
  const t = useStrings(treeStrings);
  const { reports, offer } = useStrings(consoleStrings);
  const {
    draft: { id, title, role },
    counts,
    status,
    offered,
  } = chapter;
  const isUnsaved = useHasUnsaved(`/authoring/chapters/${id}`);
  return (
    <TreeRow
      path={`/chapters/${id}`}
      name={title}
      place={place}
      isOpen={id === openId}
      leading={<ReviewRing counts={counts} size={40} />}
      badges={
        <>
          <Text variant="caption" color="soft">
            {t.items(counts.items)}
          </Text>
          {(status !== 'published' || isUnsaved) && <StatusBadge status={status} isUnsaved={isUnsaved} />}
          {role === 'exam' && <Badge label={t.exam} />}
          {counts.reports > 0 && <Badge tone="wrong" label={reports(counts.reports)} />}
          {(offered || counts.offers > 0) && <Badge tone="ink" label={offer} />}
        </>
      }
      onPress={() => onOpen(id)}
    >
      <Text variant="strong">{title}</Text>
    </TreeRow>
  );
}
