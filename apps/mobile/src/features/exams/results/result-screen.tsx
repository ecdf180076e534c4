import type { Student } from '@cahier/core/coach/student';
import { totalOf } from '@cahier/core/exams/points';
import { breakDown } from '@cahier/core/exams/results';
import type { ExamAttempt } from '@cahier/core/study/records';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { goHome } from '../../../ui/go-back';
import { Header } from '../../../ui/header';
import { Cell, List, Section } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ChapterTicks } from '../../coach/chapter-ticks';
import { StudentGate } from '../../coach/student-gate';
import { WaitingScreen } from '../../content/gates';
import { contentStrings } from '../../content/strings';
import { examStrings } from '../strings';
import { useExam } from '../use-exam';
import { LargeMark, MarkRow } from './marks';
import { useAttemptName } from './use-attempt-name';

export function ResultScreen({ attemptId }: { attemptId: string }): ReactNode {
  return (
    <StudentGate>
      {(student) => {
        const attempt = Object.values(student.records.examAttempts).find(({ id }) => id === attemptId);
        return attempt ? <Result attempt={attempt} student={student} /> : <WaitingScreen status="missing" />;
      }}
    </StudentGate>
  );
}

function Result({ attempt, student }: { attempt: ExamAttempt; student: Student }): ReactNode {
  const t = useStrings(examStrings);
  const { minutes } = useStrings(contentStrings);
  const { name, date } = useAttemptName(attempt);
  const { exam } = useExam();
  const { automatisms, problems, language, toRevise } = breakDown(attempt, student.chapters);
  const review = () => {
    exam?.update({ page: 0 });
    router.replace('/exams/paper');
  };

  return (
    <Screen header={<Header title={name} fallback="/exams" />} footer={<Button label={t.close} onPress={goHome} />}>
      <List>
        <Cell>
          <Text variant="caption" color="soft">
            {joinFacts(t.indicative, date, minutes(Math.ceil(attempt.durationSeconds / 60)))}
          </Text>
          <LargeMark mark={totalOf(attempt)} fontSize={44} />
        </Cell>
        <MarkRow icon={CheckCheck} title={t.checked} mark={attempt.checked} />
        <MarkRow icon={NotebookPen} title={t.selfMarked} mark={attempt.selfMarked} />
      </List>
      <Text variant="caption" color="soft">
        {t.indicativeBody}
      </Text>
      <List title={t.bySection}>
        {automatisms.outOf > 0 && <MarkRow title={t.section(0)} mark={automatisms} />}
        {problems.map(({ title, mark }, index) => (
          <MarkRow key={index} title={t.section(index + 1)} subtitle={title} mark={mark} />
        ))}
        <MarkRow title={t.language} mark={language} />
      </List>
      {exam?.sitting.id === attempt.id && <Button variant="secondary" label={t.review} onPress={review} />}
      {toRevise.length > 0 && (
        <Section title={t.toRevise}>
          <Text variant="caption" color="soft">
            {t.toReviseBody}
          </Text>
          <ChapterTicks chapters={toRevise} student={student} />
        </Section>
      )}
    </Screen>
  );
}
