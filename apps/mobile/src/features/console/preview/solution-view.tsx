import type { ExerciseBody, ExerciseQuestion } from '@cahier/core/content/items';
import { NO_WORK } from '@cahier/core/practice/question-work';
import { EMPTY_REPLY } from '@cahier/core/practice/reply';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { RichText } from '../../../ui/rich-text/rich-text';
import { Text } from '../../../ui/text';
import { ResponseView } from '../../answer/response-view';
import { Rubric } from '../../answer/rubric';
import { Hints, Steps } from '../../exercise/guidance';
import { QuestionBlock } from '../../exercise/question-block';
import { FollowingPage } from './following-page';
import { previewStrings } from './strings';

/** All that a student could ever be shown of an exercise, on one page, for reading it through. */
export function SolutionView({ exercise: { statement, questions } }: { exercise: ExerciseBody }): ReactNode {
  return (
    <FollowingPage>
      <RichText document={statement} />
      {questions.map((question, index) => (
        <QuestionBlock
          key={index}
          question={question}
          work={NO_WORK}
          number={questions.length > 1 ? index + 1 : undefined}
        >
          <Solution {...question} />
        </QuestionBlock>
      ))}
    </FollowingPage>
  );
}

function Solution({ response, hints, steps, rubric }: ExerciseQuestion): ReactNode {
  const t = useStrings(previewStrings);
  const [ticked, setTicked] = useState<number[]>([]);
  const mistakes = response?.kind === 'typed' ? response.fields.flatMap((field) => field.mistakes) : [];
  return (
    <>
      {response && <ResponseView response={response} reply={EMPTY_REPLY} seed="preview" showsSolution />}
      {mistakes.map(({ given, explanation }, index) => (
        <Card key={index} tone="wrong">
          <Text variant="label" color="wrong">
            {t.knownMistake(given)}
          </Text>
          <RichText document={explanation} size={16} />
        </Card>
      ))}
      <Hints hints={hints} shown={hints.length} />
      <Steps steps={steps} />
      {rubric.length > 0 && <Rubric rubric={rubric} ticked={ticked} onChange={setTicked} />}
    </>
  );
}
