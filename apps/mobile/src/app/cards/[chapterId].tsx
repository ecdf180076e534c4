import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const DeckScreen = deferred('DeckScreen');

export default function DeckRoute(): ReactNode {
  const { chapterId, all } = useLocalSearchParams<{ chapterId: string; all?: string }>();
  return <DeckScreen chapterId={chapterId} all={all === '1'} />;
}
