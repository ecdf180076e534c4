import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../../features/shell/deferred';

const ResultScreen = deferred('ResultScreen');

export default function ResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultScreen key={id} attemptId={id} />;
}
