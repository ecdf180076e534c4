import type { OpenPack } from '@cahier/core/content/pack';
import type { ReactNode } from 'react';
import { ChapterGate } from '../content/gates';
import { QuizQuestionScreen } from './quiz-question';
import { QuizScore } from './quiz-score';
import { useQuiz } from './use-quiz';

export function QuizScreen({ chapterId }: { chapterId: string }): ReactNode {
  return (
    <ChapterGate chapterId={chapterId} needs="question">
      {({ pack }) => <OpenQuiz pack={pack} />}
    </ChapterGate>
  );
}

function OpenQuiz({ pack }: { pack: OpenPack }): ReactNode {
  const quiz = useQuiz(pack);
  if (!quiz) return null;
  const question = quiz.questions[quiz.run.position];
  return question ? (
    <QuizQuestionScreen key={question.id} quiz={quiz} question={question} />
  ) : (
    <QuizScore quiz={quiz} />
  );
}
