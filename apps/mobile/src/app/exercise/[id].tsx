import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const ExerciseScreen = deferred('ExerciseScreen');

export default function ExerciseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExerciseScreen key={id} itemId={id} />;
}
