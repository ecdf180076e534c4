import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const TestFormScreen = deferred('TestFormScreen');

export default function TestFormRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <TestFormScreen key={id} testId={id} />;
}
