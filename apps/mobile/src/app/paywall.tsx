import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../features/shell/deferred';

const PaywallScreen = deferred('PaywallScreen');

export default function PaywallRoute(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <PaywallScreen next={next} />;
}
