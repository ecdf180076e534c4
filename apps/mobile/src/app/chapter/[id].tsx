import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const ChapterScreen = deferred('ChapterScreen');

export default function ChapterRoute(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <ChapterScreen chapterId={id} tab={tab} />;
}
