import { totalOf } from '@cahier/core/exams/points';
import { pastAttempts } from '@cahier/core/exams/results';
import type { ExamAttempt } from '@cahier/core/study/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecords } from '../../../data/records/use-records';
import { useStrings } from '../../../i18n/strings';
import { List } from '../../../ui/list';
import { examStrings } from '../strings';
import { resultHref } from './links';
import { MarkRow } from './marks';
import { useAttemptName } from './use-attempt-name';

export function PastMarks(): ReactNode {
  const t = useStrings(examStrings);
  const attempts = useRecords((records) => pastAttempts(records).reverse());
  if (attempts.length === 0) return null;
  return (
    <List title={t.past}>
      {attempts.map((attempt) => (
        <PastMark key={attempt.id} attempt={attempt} />
      ))}
    </List>
  );
}

function PastMark({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { name, date } = useAttemptName(attempt);
  return (
    <MarkRow title={name} subtitle={date} mark={totalOf(attempt)} onPress={() => router.push(resultHref(attempt.id))} />
  );
}
