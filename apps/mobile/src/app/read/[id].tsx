import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const ReaderScreen = deferred('ReaderScreen');

export default function ReaderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReaderScreen key={id} itemId={id} />;
}
