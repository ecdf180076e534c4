import { planPlacement } from '@cahier/core/coach/plan-session';
import type { Student } from '@cahier/core/coach/student';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Section } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useCourse } from '../../content/use-course';
import { ChapterTicks } from '../chapter-ticks';
import { StudentGate } from '../student-gate';
import { useDailySession } from '../use-daily-session';
import { useRun } from '../use-run';
import { SessionButton, SessionLength } from './session-controls';
import { sessionStrings } from './strings';

export function SetUpScreen(): ReactNode {
  return <StudentGate>{(student) => <SetUp student={student} />}</StudentGate>;
}

function SetUp({ student }: { student: Student }): ReactNode {
  const t = useStrings(sessionStrings);
  const course = useCourse().data ?? [];
  const session = useDailySession(student);
  const { run, start, resume } = useRun('placement', student);
  const placement = planPlacement(student);
  const openPlacement = run?.remaining.length ? resume : () => start(placement);
  const footer = (
    <>
      {placement.length > 0 && (
        <Button variant="secondary" icon={Compass} label={t.placement(placement.length)} onPress={openPlacement} />
      )}
      <SessionButton session={session} />
    </>
  );

  return (
    <Screen header={<Header />} title={t.kinds.daily} footer={footer}>
      <SessionLength session={session} />
      <Section title={t.seen}>
        <Text variant="caption" color="soft">
          {t.seenBody}
        </Text>
        <ChapterTicks chapters={[...new Set([...course, ...student.started])]} student={student} />
      </Section>
    </Screen>
  );
}
