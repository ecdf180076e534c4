import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReaderScreen } from '../../features/reader/reader-screen';

export default function ReaderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReaderScreen key={id} itemId={id} />;
}
