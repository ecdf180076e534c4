import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../../features/shell/deferred';

const ConsoleItemScreen = deferred('ConsoleItemScreen');

export default function ConsoleItemRoute(): ReactNode {
  const { id, review, seed } = useLocalSearchParams<{ id: string; review?: string; seed?: string }>();
  return <ConsoleItemScreen key={id} itemId={id} isReview={Boolean(review)} firstSeed={Number(seed) || undefined} />;
}
