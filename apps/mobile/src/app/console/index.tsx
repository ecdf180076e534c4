import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const ConsoleScreen = deferred('ConsoleScreen');

export default function ConsoleRoute(): ReactNode {
  const { chapter } = useLocalSearchParams<{ chapter?: string }>();
  return <ConsoleScreen chapterId={chapter} />;
}
