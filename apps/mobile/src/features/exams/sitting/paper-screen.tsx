import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { goBack } from '../../../ui/go-back';
import { useExam } from '../use-exam';
import { useStoredSitting } from '../use-stored-sitting';
import { MarkingPage } from './marking-page';
import { WritingPage } from './writing-page';

export function PaperScreen(): ReactNode {
  const { loaded, exam } = useExam();
  if (!loaded) return null;
  if (!exam) return <NoPaper />;
  const Page = exam.sitting.stage === 'writing' ? WritingPage : MarkingPage;
  // The key opens each page at its top.
  return <Page key={exam.sitting.page} exam={exam} />;
}

/** Work whose paper could not be stored would otherwise stand in the way of a new one for ever. */
function NoPaper(): ReactNode {
  const { clearDraft } = useStoredSitting();
  useFocusEffect(
    useCallback(() => {
      clearDraft();
      goBack('/exams');
    }, [clearDraft]),
  );
  return null;
}
