import type { Exercise } from '@cahier/core/content/items';
import { type AskedQuestion, askedIn, confirmEntry } from '@cahier/core/exams/answers';
import { sectionsOf } from '@cahier/core/exams/paper';
import { worthOf } from '@cahier/core/exams/scale';
import { NO_FOCUS, type Reply } from '@cahier/core/practice/reply';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactNode, useState } from 'react';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { useStableHandler } from '../../../ui/use-stable-handler';
import { AnswerScreen } from '../../answer/answer-screen';
import { examStrings } from '../strings';
import type { Exam } from '../use-exam';
import { useMarkFormat } from '../use-mark-format';
import { AnswerSpace } from './answer-space';
import { AbandonButton, HandInButton } from './endings';
import { PageTabs, usePageNames } from './pages';
import { PrintChips } from './print-chips';
import { SectionView } from './section-view';
import { Timer, useIsTimeUp } from './timer';

/** One section under exam conditions: final answers only, with no verdict, hint or solution. */
export function WritingPage({ exam }: { exam: Exam }): ReactNode {
  const t = useStrings(examStrings);
  const format = useMarkFormat();
  const { paper, sitting, update } = exam;
  const isTimeUp = useIsTimeUp(sitting);
  const nextPage = usePageNames(exam)[sitting.page + 1];
  const [pickedKey, setPickedKey] = useState<string>();
  const write = (key: string, reply: Reply) => update({ replies: { ...sitting.replies, [key]: reply } });
  const pick = useStableHandler(({ key, question }: AskedQuestion, reply: Reply) => {
    write(key, reply);
    setPickedKey(question.response?.kind === 'typed' ? key : undefined);
  });
  const section = sectionsOf(paper)[sitting.page];
  if (!section) return null;

  const keyInHand = isTimeUp ? undefined : pickedKey;
  const questionsOf = (exercise: Exercise) =>
    askedIn(exercise, sitting).map((asked) =>
      asked.key === keyInHand ? asked : { ...asked, reply: { ...asked.reply, focus: NO_FOCUS } },
    );

  const [keypad] = section.exercises.flatMap((exercise) =>
    askedIn(exercise, sitting).flatMap(({ key, question: { response, lead, prompt }, reply }) => {
      if (key !== keyInHand || !response) return [];
      const confirm = () => {
        const confirmed = confirmEntry(response, reply);
        write(key, confirmed.reply);
        if (confirmed.isDone) setPickedKey(undefined);
      };
      const texts = [exercise.statement, lead, prompt];
      return {
        answering: { response, reply, texts, onChange: (changed: Reply) => write(key, changed) },
        action: { label: t.confirm, onPress: confirm },
      };
    }),
  );
  const footer =
    nextPage && !isTimeUp ? (
      <Button variant="secondary" label={t.next(nextPage.name)} onPress={() => update({ page: sitting.page + 1 })} />
    ) : (
      <HandInButton exam={exam} />
    );
  const header = { title: t.section(section.number), fallback: '/exams', trailing: <Timer sitting={sitting} /> };

  return (
    <AnswerScreen header={header} footer={footer} {...keypad}>
      <PageTabs exam={exam} onTurn={(page) => update({ page })} />
      {isTimeUp && <Notice icon={AlarmClock} tone="warning" title={t.timeUp} message={t.timeUpBody} />}
      <Text variant="label" color="soft">
        {joinFacts(format.points(section.points), t.calculator(paper.blueprint.allowsCalculator))}
      </Text>
      <SectionView
        section={section}
        questionsOf={questionsOf}
        pointsOf={({ question }) => format.points(worthOf([question]))}
        answerOf={(asked) => <AnswerSpace asked={asked} onChange={isTimeUp ? undefined : pick} />}
      />
      <PrintChips exam={exam}>
        <AbandonButton exam={exam} />
      </PrintChips>
    </AnswerScreen>
  );
}
