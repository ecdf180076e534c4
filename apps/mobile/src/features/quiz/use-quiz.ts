import { canOpen } from '@cahier/core/content/access';
import type { ContentItem, QuizQuestion } from '@cahier/core/content/items';
import { type OpenPack, type PackedItems, packItems, unpackItems } from '@cahier/core/content/pack';
import { QUIZ_RUN_FORMAT, type QuizRun, startQuiz, withoutWorking } from '@cahier/core/practice/quiz-run';
import { useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { useDraft } from '../../data/drafts/use-draft';
import { newSeed } from '../answer/new-seed';

export interface Quiz {
  run: QuizRun;
  questions: QuizQuestion[];
  setRun: (run: QuizRun) => void;
  restart: () => void;
  retryWrong: () => void;
}

const questionsAmong = (items: ContentItem[]): QuizQuestion[] => items.filter((item) => item.type === 'question');

/** The chapter's quiz where it was left, or a new one. The frozen questions are stored apart: they are large, and never change. */
export function useQuiz(pack: OpenPack): Quiz | undefined {
  const { chapterId } = pack;
  const frozen = useDraft<PackedItems & { seed: number }>(`quiz-questions/${chapterId}`, QUIZ_RUN_FORMAT);
  const { loaded, draft: run, setDraft: setRun } = useDraft<QuizRun>(`quiz/${chapterId}`, QUIZ_RUN_FORMAT);
  const questions = useMemo(() => questionsAmong(frozen.draft ? unpackItems(frozen.draft) : []), [frozen.draft]);

  const start = (asked: QuizQuestion[], chapterVersion: number, isRetry: boolean) => {
    const seed = newSeed();
    frozen.setDraft({ ...packItems(asked.map(withoutWorking)), seed });
    setRun(startQuiz({ chapterId, chapterVersion, isRetry, seed }));
  };
  const restart = () => start(questionsAmong(pack.items), pack.version, false);

  const isLoaded = loaded && frozen.loaded;
  const isUsable =
    run !== undefined && run.seed === frozen.draft?.seed && questions.every((question) => canOpen(question, pack.tier));
  const hasOpened = useRef(false);
  const open = useEffectEvent(() => {
    const wasLeftOnItsScore = !hasOpened.current && run?.position === questions.length;
    hasOpened.current = true;
    if (!isUsable || wasLeftOnItsScore) restart();
  });
  useLayoutEffect(() => {
    if (isLoaded) open();
  }, [isLoaded, isUsable]);

  if (!isLoaded || !isUsable) return undefined;
  const retryWrong = () =>
    start(
      questions.filter((_, index) => !run.answers[index]?.correct),
      run.chapterVersion,
      true,
    );
  return { run, questions, setRun, restart, retryWrong };
}
