import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const SessionScreen = deferred('SessionScreen');

export default function SessionRoute(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return <SessionScreen key={kind} kind={kind} />;
}
