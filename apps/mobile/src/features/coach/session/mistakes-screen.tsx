import { type MistakeToRedo, mistakesToRedo, pickRedoBatch } from '@cahier/core/coach/advice';
import { minutesOf, taskOf } from '@cahier/core/coach/steps';
import type { Student } from '@cahier/core/coach/student';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { formatDay, joinFacts } from '../../../i18n/format';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { List, Row } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { contentStrings } from '../../content/strings';
import { StudentGate } from '../student-gate';
import { useRun } from '../use-run';
import { sessionStrings } from './strings';

const PAGE_SIZE = 30;

export function MistakesScreen(): ReactNode {
  return <StudentGate>{(student) => <Mistakes student={student} />}</StudentGate>;
}

function Mistakes({ student }: { student: Student }): ReactNode {
  const t = useStrings(sessionStrings);
  const { run, start, resume } = useRun('mistakes', student);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const mistakes = mistakesToRedo(student);
  const batch = pickRedoBatch(mistakes);

  function redo(chosen: MistakeToRedo[]): void {
    if (run && run.remaining[0]?.itemId === chosen[0]?.itemId) return resume();
    start(chosen.map(({ item, chapter, seed }) => taskOf(item, { chapterId: chapter.id, seed, reason: 'mistake' })));
  }

  return (
    <Screen
      header={<Header fallback="/progress" />}
      title={t.kinds.mistakes}
      footer={batch.length > 0 && <Button label={t.redo(batch.length)} onPress={() => redo(batch)} />}
    >
      {mistakes.length === 0 ? (
        <EmptyState icon={CircleCheck} tone="right" title={t.noMistakes} message={t.mistakesBody} />
      ) : (
        <>
          <Text color="soft">{t.mistakesBody}</Text>
          <List>
            {mistakes.slice(0, shownCount).map((mistake) => (
              <MistakeRow key={mistake.itemId} mistake={mistake} onPress={() => redo([mistake])} />
            ))}
          </List>
        </>
      )}
      {mistakes.length > shownCount && (
        <Button variant="quiet" label={t.older} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </Screen>
  );
}

function MistakeRow({
  mistake: { item, chapter, day },
  onPress,
}: {
  mistake: MistakeToRedo;
  onPress: () => void;
}): ReactNode {
  const { minutes, types } = useStrings(contentStrings);
  const date = formatDay(day, useLanguage(), { day: 'numeric', month: 'short' });
  const skill = chapter.skills.find(({ id }) => item.skills.includes(id));
  return (
    <Row
      icon={RotateCcw}
      iconColor="wrong"
      title={item.title || joinFacts(types[item.type], skill?.title)}
      subtitle={joinFacts(chapter.title, date, item.type === 'exercise' && minutes(minutesOf(item)))}
      onPress={onPress}
    />
  );
}
