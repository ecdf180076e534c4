import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const TestScreen = deferred('TestScreen');

export default function TestRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TestScreen key={id} testId={id} />;
}
