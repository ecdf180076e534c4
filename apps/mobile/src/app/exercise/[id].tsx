import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { lazyScreen } from '../../features/shell/lazy-screen';

const ExerciseScreen = lazyScreen(() => import('../../features/exercise/exercise-screen'));

export default function ExerciseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExerciseScreen key={id} itemId={id} />;
}
