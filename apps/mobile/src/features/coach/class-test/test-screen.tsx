import { testedChapters, testedSkills, upcomingTests } from '@cahier/core/coach/class-tests';
import { readiness } from '@cahier/core/coach/mastery';
import type { Student } from '@cahier/core/coach/student';
import type { PlannedTest } from '@cahier/core/study/records';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useSave } from '../../../data/records/use-save';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { goHome } from '../../../ui/go-back';
import { Header } from '../../../ui/header';
import { IconButton } from '../../../ui/icon-button';
import { List, Row } from '../../../ui/list';
import { Ring } from '../../../ui/ring';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { PrintSheetsButton } from '../../print/print-sheets-button';
import { classTestFormHref } from '../links';
import { SessionButton, SessionLength } from '../session/session-controls';
import { SkillList } from '../skills/skill-list';
import { coachStrings } from '../strings';
import { StudentGate } from '../student-gate';
import { useDailySession } from '../use-daily-session';
import { nameTest } from './name-test';
import { testStrings } from './strings';
import { TestDays } from './test-days';

export function TestScreen({ testId }: { testId: string }): ReactNode {
  return (
    <StudentGate>
      {(student) => {
        const test = upcomingTests(student.records, student.today).find(({ id }) => id === testId);
        return test ? <Preparation test={test} student={student} /> : <PastTest />;
      }}
    </StudentGate>
  );
}

function Preparation({ test, student }: { test: PlannedTest; student: Student }): ReactNode {
  const t = useStrings(testStrings);
  const coach = useStrings(coachStrings);
  const { chapters, masteries, today } = student;
  const title = nameTest(test.day, today, useLanguage());
  const session = useDailySession(student);
  const percent = readiness(testedSkills(test, chapters), masteries, today);
  const edit = <IconButton icon={Pencil} label={t.edit} onPress={() => router.push(classTestFormHref(test.id))} />;

  return (
    <Screen header={<Header trailing={edit} />} title={title} footer={<SessionButton session={session} />}>
      <List>
        <Row
          leading={<Ring percent={percent} label={coach.readiness} size={56} />}
          title={t.ready(percent)}
          subtitle={t.readyBody}
        />
      </List>
      <SessionLength session={session} />
      <TestDays test={test} student={student} isTodayDone={session.status === 'done'} />
      {testedChapters(test, chapters).map((chapter) => (
        <SkillList key={chapter.id} chapter={chapter} student={student} />
      ))}
      <PrintSheetsButton chapterIds={test.chapterIds} />
      <RemoveTest test={test} />
    </Screen>
  );
}

function RemoveTest({ test }: { test: PlannedTest }): ReactNode {
  const t = useStrings(testStrings);
  const save = useSave();
  const [isAsking, setIsAsking] = useState(false);
  const remove = async () => {
    if (await save({ type: 'planTest', test: { ...test, cancelled: true } })) goHome();
  };
  return (
    <>
      <Button variant="quiet" label={t.remove} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t.remove}
        message={t.removeBody}
        confirmLabel={t.confirmRemove}
        destructive
        onConfirm={() => void remove()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

function PastTest(): ReactNode {
  const t = useStrings(testStrings);
  const { planTest } = useStrings(coachStrings);
  const action = { label: planTest, onPress: () => router.replace(classTestFormHref()) };
  return (
    <Screen header={<Header />}>
      <EmptyState icon={CalendarCheck} title={t.past} message={t.pastBody} action={action} />
    </Screen>
  );
}
