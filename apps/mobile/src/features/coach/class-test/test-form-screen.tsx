import { testedChapters, testFaults, upcomingTests } from '@cahier/core/coach/class-tests';
import type { Student } from '@cahier/core/coach/student';
import { toggled } from '@cahier/core/practice/reply';
import type { Change } from '@cahier/core/study/changes';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useSave } from '../../../data/records/use-save';
import { useStrings } from '../../../i18n/strings';
import { randomId } from '../../../platform/random-id';
import { Button } from '../../../ui/button';
import { ErrorText } from '../../../ui/error-text';
import { goBack } from '../../../ui/go-back';
import { Header } from '../../../ui/header';
import { List, Section } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { useCourse } from '../../content/use-course';
import { ChapterChoice } from '../chapter-ticks';
import { classTestHref } from '../links';
import { coachStrings } from '../strings';
import { StudentGate } from '../student-gate';
import { DayChoice, nextSchoolDays } from './day-choice';
import { testStrings } from './strings';

/** Plans a test or, given its id, changes one. */
export function TestFormScreen({ testId }: { testId?: string }): ReactNode {
  return <StudentGate>{(student) => <TestForm student={student} testId={testId} />}</StudentGate>;
}

function TestForm({ student, testId }: { student: Student; testId?: string }): ReactNode {
  const t = useStrings(testStrings);
  const { planTest } = useStrings(coachStrings);
  const { chapters, records, today } = student;
  const save = useSave();
  const course = useCourse().data ?? [];
  const edited = upcomingTests(records, today).find(({ id }) => id === testId);
  const [id] = useState(() => edited?.id ?? randomId());
  const [day, setDay] = useState(edited?.day ?? nextSchoolDays(today)[0] ?? today);
  const [chapterIds, setChapterIds] = useState(edited?.chapterIds ?? []);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const faults = testFaults({ day, chapterIds }, today);
  const fault = (faults.day && t.badDay) || (faults.chapters && t.noChapter);

  async function submit(): Promise<void> {
    setWasSubmitted(true);
    if (fault) return;
    // A chapter that is tested has been seen in class.
    const ticks = chapterIds.map((chapterId): Change => ({ type: 'tickChapter', chapterId, ticked: true }));
    if (!(await save({ type: 'planTest', test: { id, day, chapterIds, cancelled: false } }, ...ticks))) return;
    if (edited) goBack(classTestHref(id));
    else router.replace(classTestHref(id));
  }

  const footer = (
    <>
      {wasSubmitted && fault && (
        <ErrorText variant="label" align="center">
          {fault}
        </ErrorText>
      )}
      <Button label={t.save} onPress={() => void submit()} />
    </>
  );
  return (
    <Screen header={<Header leave="close" />} title={edited ? t.edit : planTest} footer={footer}>
      <Section title={t.when}>
        <DayChoice day={day} today={today} onChange={setDay} />
      </Section>
      <List title={t.chapters}>
        {[...new Set([...course, ...(edited ? testedChapters(edited, chapters) : [])])].map((chapter) => (
          <ChapterChoice
            key={chapter.id}
            chapter={chapter}
            student={student}
            checked={chapterIds.includes(chapter.id)}
            onPress={() => setChapterIds(toggled(chapterIds, chapter.id))}
          />
        ))}
      </List>
    </Screen>
  );
}
