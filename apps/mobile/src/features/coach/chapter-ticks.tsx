import type { Student } from '@cahier/core/coach/student';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { Change } from '@cahier/core/study/changes';
import { startedChapters } from '@cahier/core/study/progress';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useSave } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { homeStrings } from '../home/strings';
import { sessionStrings } from './session/strings';

interface ChoiceProps {
  chapter: CatalogueChapter;
  student: Student;
  checked: boolean;
  onPress: () => void;
}

export function ChapterChoice({ chapter, student: { reach }, checked, onPress }: ChoiceProps): ReactNode {
  const { needsConnection } = useStrings(homeStrings);
  return (
    <Row
      multiple
      checked={checked}
      icon={checked ? SquareCheck : Square}
      iconColor={checked ? 'ink' : 'outline'}
      title={chapter.title}
      subtitle={reach.offline && !(chapter.id in reach.offline) ? needsConnection : undefined}
      trailing={null}
      onPress={onPress}
    />
  );
}

/** Which chapters the sessions draw on. One in which the student has worked is always among them. */
export function ChapterTicks({ chapters, student }: { chapters: CatalogueChapter[]; student: Student }): ReactNode {
  const t = useStrings(sessionStrings);
  const save = useSave();
  const { records } = student;
  const worked = startedChapters(chapters, { ...records, tickedChapters: {} });
  const optionalIds = chapters.filter((chapter) => !worked.includes(chapter)).map(({ id }) => id);
  const isTicked = (chapterId: string) => records.tickedChapters[chapterId]?.ticked ?? false;
  const areAllTicked = optionalIds.every(isTicked);

  function setTicked(chapterIds: string[], ticked: boolean): void {
    void save(...chapterIds.map((chapterId): Change => ({ type: 'tickChapter', chapterId, ticked })));
  }

  return (
    <List>
      {optionalIds.length > 1 && (
        <Row
          icon={ListChecks}
          title={areAllTicked ? t.untickAll : t.tickAll}
          titleColor="ink"
          trailing={null}
          onPress={() => setTicked(optionalIds, !areAllTicked)}
        />
      )}
      {chapters.map((chapter) => {
        const { id, title } = chapter;
        if (worked.includes(chapter)) return <Row key={id} icon={Check} title={title} subtitle={t.alreadyStarted} />;
        const checked = isTicked(id);
        const toggle = () => setTicked([id], !checked);
        return <ChapterChoice key={id} chapter={chapter} student={student} checked={checked} onPress={toggle} />;
      })}
    </List>
  );
}
