import { findLessons } from '@cahier/core/coach/advice';
import { outcomeOf, type SessionRun } from '@cahier/core/coach/session-run';
import { countSteps } from '@cahier/core/coach/steps';
import type { Student } from '@cahier/core/coach/student';
import type { Skill } from '@cahier/core/content/source';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { goBack, goHome } from '../../../ui/go-back';
import { List, Row } from '../../../ui/list';
import { Notice } from '../../../ui/notice';
import { PageTitle } from '../../../ui/page-title';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { useOpenItem } from '../../content/use-open-item';
import type { SessionKind } from '../links';
import { SkillRow } from '../skills/skill-list';
import { coachStrings } from '../strings';
import { sessionStrings } from './strings';

const MAX_LESSON_COUNT = 2;

interface Props {
  kind: SessionKind;
  run: SessionRun;
  student: Student;
}

/** A session ends on what improved. */
export function SessionSummary({ kind, run, student }: Props): ReactNode {
  const t = useStrings(sessionStrings);
  const { contents } = useStrings(coachStrings);
  const openItem = useOpenItem();
  const { improved, toRevisit, repairedCount } = outcomeOf(run, student);
  const lessons = findLessons(toRevisit, student).slice(0, MAX_LESSON_COUNT);
  const counts = countSteps(run.done);
  const list = (title: string, skills: Skill[]) =>
    skills.length > 0 && (
      <List title={title}>
        {skills.map((skill) => (
          <SkillRow key={skill.id} skill={skill} student={student} />
        ))}
      </List>
    );

  return (
    <Screen footer={<Button label={t.close} onPress={kind === 'mistakes' ? () => goBack('/mistakes') : goHome} />}>
      <PageTitle title={t.finished[kind]} />
      <EmptyState icon={CircleCheck} tone="right" title={t.finished[kind]} message={contents(counts)} />
      {repairedCount > 0 && <Notice icon={Eraser} tone="right" title={t.repaired(repairedCount)} />}
      {list(t.improved, improved)}
      {list(t.toRevisit, toRevisit)}
      {lessons.length > 0 && (
        <List title={t.lessons}>
          {lessons.map(({ lesson, chapter }) => (
            <Row
              key={lesson.id}
              icon={BookOpen}
              title={lesson.title}
              subtitle={chapter.title}
              onPress={() => openItem(lesson, chapter.id)}
            />
          ))}
        </List>
      )}
      {kind === 'daily' && counts.tasks > 0 && improved.length + toRevisit.length === 0 && (
        <Text variant="caption" color="soft" align="center">
          {t.steady}
        </Text>
      )}
    </Screen>
  );
}
