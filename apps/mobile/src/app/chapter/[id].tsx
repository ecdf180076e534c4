import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChapterScreen } from '../../features/chapter/chapter-screen';

export default function ChapterRoute(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <ChapterScreen chapterId={id} tab={tab} />;
}
