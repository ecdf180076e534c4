import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { lazyScreen } from '../../features/shell/lazy-screen';

const QuizScreen = lazyScreen(() => import('../../features/quiz/quiz-screen'));

export default function QuizRoute(): ReactNode {
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  return <QuizScreen key={chapterId} chapterId={chapterId} />;
}
