import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const ConsoleImportScreen = deferred('ConsoleImportScreen');

export default function ConsoleImportRoute(): ReactNode {
  const { chapter } = useLocalSearchParams<{ chapter?: string }>();
  return <ConsoleImportScreen chapterId={chapter} />;
}
