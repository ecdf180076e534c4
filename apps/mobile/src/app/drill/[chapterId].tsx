import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const DrillScreen = deferred('DrillScreen');

export default function DrillRoute(): ReactNode {
  const { chapterId, item } = useLocalSearchParams<{ chapterId: string; item?: string }>();
  return <DrillScreen key={item ?? chapterId} chapterId={chapterId} itemId={item} />;
}
