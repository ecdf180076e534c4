import type { ExerciseBody } from '@cahier/core/content/items';
import { canCheck } from '@cahier/core/practice/check-reply';
import { type ExerciseWork, isFinished, withQuestionWork, workOn } from '@cahier/core/practice/exercise-work';
import { checkWork, type Evidence, isSettled, revealStep, type Turn } from '@cahier/core/practice/question-work';
import type { ComponentProps, ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { RichText } from '../../ui/rich-text/rich-text';
import { AnswerScreen } from '../answer/answer-screen';
import { blanksOf, uniteBlanks } from '../answer/blanks';
import { feelOutcome } from '../answer/feel-outcome';
import { ResponseView } from '../answer/response-view';
import { TutorChip } from '../tutor/tutor-chip';
import { CurrentQuestion } from './current-question';
import { QuestionBlock } from './question-block';
import { exerciseStrings } from './strings';

type Frame = ComponentProps<typeof AnswerScreen>;

interface Props {
  /** `seed` is there for a drill. */
  source: { itemId: string; seed?: number };
  exercise: ExerciseBody;
  work: ExerciseWork;
  /** `evidence` comes with a change that shows something of the student's skill. */
  onChange: (work: ExerciseWork, evidence?: Evidence) => void;
  header: Frame['header'];
  /** What comes once the last question is settled or skipped. */
  ending: Pick<Frame, 'action' | 'footer'>;
  /** Replaces going on to the ending when the last question is skipped. */
  onSkipLast?: () => void;
  /** Only for a published exercise or drill: the server reads it from its own copy. */
  offersTutor?: boolean;
  /** Closes the page, under the questions. */
  children?: ReactNode;
}

/** A whole screen that takes a student through an exercise, or one draw of a drill. It stores nothing itself. */
export function ExercisePlayer({
  source,
  exercise,
  work,
  onChange,
  header,
  ending,
  onSkipLast,
  offersTutor,
  children,
}: Props): ReactNode {
  const t = useStrings(exerciseStrings);
  const { statement, questions } = exercise;
  const question = questions[work.current];
  const inHand = workOn(work);

  const take = ({ work: next, evidence }: Turn) => onChange(withQuestionWork(work, next), evidence);
  const goTo = (current: number) => onChange({ ...work, current });
  const goOn = () => goTo(work.current + 1);
  const countTutorsHelp = () => {
    if (question && !isSettled(question, inHand)) take({ work: { ...inHand, askedTutor: true } });
  };

  const frame = (): Pick<Frame, 'action' | 'footer' | 'answering'> => {
    if (!question || isFinished(exercise, work)) return ending;
    if (isSettled(question, inHand)) return { action: { label: t.nextQuestion, onPress: goOn } };
    const { response } = question;
    if (!response) return { action: { label: t.nextStep, onPress: () => take(revealStep(question, inHand)) } };
    const check = () => {
      const turn = checkWork(question, inHand);
      feelOutcome(turn.outcome);
      take(turn);
    };
    return {
      action: { label: t.check, onPress: check, disabled: !canCheck(response, inHand.reply) },
      answering: {
        response,
        reply: inHand.reply,
        onChange: (reply) => take({ work: { ...inHand, reply } }),
        texts: [statement, question.lead, question.prompt],
      },
    };
  };

  const reached = questions.slice(0, work.current + 1).map((shown, index) => {
    const done = workOn(work, index);
    return { shown, done, blanks: blanksOf(shown.response, done.reply, isSettled(shown, done)) };
  });
  const blanksFrom = (index: number) => uniteBlanks(reached.slice(index).map(({ blanks }) => blanks));

  return (
    <AnswerScreen header={header} {...frame()}>
      {statement.blocks.length > 0 && <RichText document={statement} blanks={blanksFrom(0)} />}
      {reached.map(({ shown, done }, index) => {
        const isCurrent = index === work.current;
        const seed = `${source.itemId}/${source.seed}/${index}`;
        return (
          <QuestionBlock
            key={index}
            question={shown}
            work={done}
            number={questions.length > 1 ? index + 1 : undefined}
            blanks={blanksFrom(index)}
            onReopen={isCurrent ? undefined : () => goTo(index)}
          >
            {isCurrent ? (
              <CurrentQuestion
                question={shown}
                work={done}
                seed={seed}
                onChange={(next) => take({ work: next })}
                onNextStep={() => take(revealStep(shown, done))}
                onSkip={(index === questions.length - 1 && onSkipLast) || goOn}
                moreHelp={offersTutor && <TutorChip subject={{ source, exercise, work }} onHelped={countTutorsHelp} />}
              />
            ) : (
              shown.response &&
              isSettled(shown, done) && (
                <ResponseView response={shown.response} reply={done.reply} seed={seed} showsSolution />
              )
            )}
          </QuestionBlock>
        );
      })}
      {children}
    </AnswerScreen>
  );
}
