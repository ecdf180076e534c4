import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../../features/shell/deferred';

const ConsoleChapterScreen = deferred('ConsoleChapterScreen');

export default function ConsoleChapterRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConsoleChapterScreen key={id} chapterId={id} />;
}
