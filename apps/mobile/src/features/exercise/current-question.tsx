import type { ExerciseQuestion } from '@cahier/core/content/items';
import { isAided, isSettled, isSolutionShown, type QuestionWork } from '@cahier/core/practice/question-work';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/theme';
import { ResponseView } from '../answer/response-view';
import { useRevealed } from '../answer/reveal';
import { Rubric } from '../answer/rubric';
import { Hints, Steps } from './guidance';
import { exerciseStrings } from './strings';

interface Props {
  question: ExerciseQuestion;
  work: QuestionWork;
  seed: string;
  onChange: (work: QuestionWork) => void;
  onNextStep: () => void;
  onSkip: () => void;
  /** More chips, beside the hint and the next step. */
  moreHelp?: ReactNode;
}

/** Under the prompt of the question in hand: the answer, then as much help as the student has asked for. */
export function CurrentQuestion({ question, work, seed, onChange, onNextStep, onSkip, moreHelp }: Props): ReactNode {
  const t = useStrings(exerciseStrings);
  const { response, hints, steps, rubric } = question;
  const settled = isSettled(question, work);
  const solutionShown = isSolutionShown(question, work);
  const isWrongChoice = !settled && work.reply.mark === 'wrong';
  const verdict = useRevealed(work.isRight || isWrongChoice);

  return (
    <>
      {response ? (
        <ResponseView
          response={response}
          reply={work.reply}
          seed={seed}
          showsSolution={settled}
          onChange={settled ? undefined : (reply) => onChange({ ...work, reply })}
        />
      ) : (
        work.stepsShown === 0 && <Notice icon={NotebookPen} title={t.onPaper} message={t.onPaperBody} />
      )}
      {(work.isRight || isWrongChoice) && (
        <View ref={verdict} collapsable={false}>
          {work.isRight ? (
            <Notice
              icon={CircleCheck}
              tone="right"
              title={t.right}
              message={isAided(work) ? undefined : t.rightAlone}
            />
          ) : (
            <Notice icon={CircleX} tone="wrong" title={t.tryAgain} message={t.tryAgainBody} />
          )}
        </View>
      )}
      <Hints hints={hints} shown={work.hintsShown} />
      <Steps steps={steps} shown={work.stepsShown} />
      {solutionShown && rubric.length > 0 && (
        <Rubric rubric={rubric} ticked={work.ticked} onChange={(ticked) => onChange({ ...work, ticked })} />
      )}
      <View style={styles.chips}>
        {!settled && work.hintsShown < hints.length && (
          <Chip
            icon={Lightbulb}
            label={t.hint}
            onPress={() => onChange({ ...work, hintsShown: work.hintsShown + 1 })}
          />
        )}
        {response && !solutionShown && <Chip label={work.isRight ? t.showSolution : t.nextStep} onPress={onNextStep} />}
        {moreHelp}
        {!settled && <Chip tone="neutral" label={t.skip} onPress={onSkip} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
