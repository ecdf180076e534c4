import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { lazyScreen } from '../../features/shell/lazy-screen';

const DrillScreen = lazyScreen(() => import('../../features/drill/drill-screen'));

export default function DrillRoute(): ReactNode {
  const { chapterId, item } = useLocalSearchParams<{ chapterId: string; item?: string }>();
  return <DrillScreen key={item ?? chapterId} chapterId={chapterId} itemId={item} />;
}
