import type { Student } from '@cahier/core/coach/student';
import { blueprintsOf } from '@cahier/core/exams/blueprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useSetting } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { coachStrings } from '../coach/strings';
import { StudentGate } from '../coach/student-gate';
import { OpenExamRow } from './open-exam-row';
import { PaperCard } from './paper-card';
import { PastMarks } from './results/past-marks';
import { examStrings } from './strings';
import { useStoredSitting } from './use-stored-sitting';

export function ExamsScreen(): ReactNode {
  const { exams } = useStrings(coachStrings);
  return (
    <StudentGate>
      {(student) => (
        <Screen header={<Header />} title={exams}>
          <Papers student={student} />
          <PastMarks />
        </Screen>
      )}
    </StudentGate>
  );
}

/** One paper at a time: a new one would replace the answers of the one under way. */
function Papers({ student }: { student: Student }): ReactNode {
  const t = useStrings(examStrings);
  const blueprints = blueprintsOf(useSetting('grade'));
  const { loaded, draft: sitting } = useStoredSitting();
  if (!loaded) return null;
  if (sitting && sitting.stage !== 'marked') return <OpenExamRow />;
  if (blueprints.length === 0) return <EmptyState icon={GraduationCap} title={t.noExam} message={t.noExamBody} />;
  return (
    <>
      <Text color="soft">{t.intro}</Text>
      {blueprints.map((blueprint, index) => (
        <PaperCard key={blueprint.id} blueprint={blueprint} student={student} isMain={index === 0} />
      ))}
    </>
  );
}
