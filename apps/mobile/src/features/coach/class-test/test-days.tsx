import { planForTest } from '@cahier/core/coach/plan-test';
import { countSteps, type Step, skillsOf } from '@cahier/core/coach/steps';
import type { Student } from '@cahier/core/coach/student';
import { addDays, type Day } from '@cahier/core/study/days';
import type { PlannedTest } from '@cahier/core/study/records';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useMemo } from 'react';
import { useSetting } from '../../../data/records/use-records';
import { formatDay, joinFacts } from '../../../i18n/format';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { List, Row, Section } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { coachStrings } from '../strings';
import { testStrings } from './strings';

interface Props {
  test: PlannedTest;
  student: Student;
  isTodayDone: boolean;
}

/** The day-by-day plan. It starts from today, so a missed day leaves no trace on it. */
export function TestDays({ test, student, isTodayDone }: Props): ReactNode {
  const t = useStrings(testStrings);
  const coach = useStrings(coachStrings);
  const language = useLanguage();
  const minutes = useSetting('sessionMinutes');
  const { today, started } = student;
  const firstDay = isTodayDone ? addDays(today, 1) : today;
  const { days, leftOut } = useMemo(
    () => planForTest(student, test, minutes, firstDay),
    [student, test, minutes, firstDay],
  );

  const nameOf = (day: Day) =>
    day === today ? t.today : formatDay(day, language, { weekday: 'long', day: 'numeric', month: 'long' });
  const titles = new Map(started.flatMap(({ skills }) => skills.map(({ id, title }) => [id, title])));
  const topicsOf = (steps: Step[]) => skillsOf(steps).flatMap((id) => titles.get(id) ?? []);

  return (
    <Section title={t.plan}>
      <List>
        {isTodayDone && <Row icon={CircleCheck} iconColor="right" overline={t.today} title={coach.done} />}
        {days.map(({ day, steps }) => (
          <Row
            key={day}
            icon={day === today ? CirclePlay : Circle}
            iconColor={day === today ? 'ink' : 'outline'}
            overline={nameOf(day)}
            title={coach.contents(countSteps(steps)) || t.rest}
            subtitle={joinFacts(...topicsOf(steps))}
            subtitleLines={3}
          />
        ))}
        <Row icon={Flag} iconColor="amber" overline={nameOf(test.day)} title={t.theDay} subtitle={t.theDayBody} />
      </List>
      <Text variant="caption" color="soft">
        {t.planBody}
      </Text>
      {leftOut.length > 0 && (
        <Notice icon={Hourglass} tone="warning" title={t.noTime(leftOut.length)} message={t.noTimeBody} />
      )}
    </Section>
  );
}
