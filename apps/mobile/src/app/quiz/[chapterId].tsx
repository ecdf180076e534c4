import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const QuizScreen = deferred('QuizScreen');

export default function QuizRoute(): ReactNode {
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  return <QuizScreen key={chapterId} chapterId={chapterId} />;
}
