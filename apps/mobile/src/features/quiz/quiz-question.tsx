import type { QuizQuestion } from '@cahier/core/content/items';
import { canCheck } from '@cahier/core/practice/check-reply';
import { answerQuiz, nextQuestion } from '@cahier/core/practice/quiz-run';
import type { Reply } from '@cahier/core/practice/reply';
import { type ReactNode, useState } from 'react';
import { useRememberItem, useSave } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { AnswerScreen } from '../answer/answer-screen';
import { feelOutcome } from '../answer/feel-outcome';
import { chapterHref } from '../content/links';
import { ItemFooter } from '../report/item-footer';
import { QuestionView } from './question-view';
import { quizStrings } from './strings';
import type { Quiz } from './use-quiz';

export function QuizQuestionScreen({ quiz, question }: { quiz: Quiz; question: QuizQuestion }): ReactNode {
  const t = useStrings(quizStrings);
  const save = useSave();
  const [saving, setSaving] = useState(false);
  const { run, questions, setRun } = quiz;
  const { response } = question;
  const answer = run.answers[run.position];
  useRememberItem(question.id);

  const onChange = (reply: Reply) => setRun({ ...run, reply });
  const check = async () => {
    const result = answerQuiz(run, questions);
    // If the answer cannot be stored the question stays open, so that a score is never shown and then lost.
    setSaving(true);
    const isStored = result.changes.length === 0 || (await save(...result.changes));
    setSaving(false);
    if (!isStored) return;
    feelOutcome(result.outcome);
    setRun(result.run);
  };

  const action = answer
    ? { label: run.answers.length < questions.length ? t.next : t.seeScore, onPress: () => setRun(nextQuestion(run)) }
    : { label: t.check, onPress: () => void check(), disabled: saving || !canCheck(response, run.reply) };
  const header = {
    title: t.title,
    fallback: chapterHref(run.chapterId, 'quiz'),
    children: <ProgressBar value={run.answers.length / questions.length} label={t.progress} />,
    trailing: (
      <Text variant="caption" color="soft">
        {run.position + 1} / {questions.length}
      </Text>
    ),
  };

  return (
    <AnswerScreen
      header={header}
      action={action}
      answering={answer ? undefined : { response, reply: run.reply, onChange, texts: [question.prompt] }}
    >
      <QuestionView
        question={question}
        reply={run.reply}
        seed={`${run.seed}/${question.id}`}
        correct={answer?.correct}
        onChange={onChange}
      />
      <ItemFooter item={question} />
    </AnswerScreen>
  );
}
