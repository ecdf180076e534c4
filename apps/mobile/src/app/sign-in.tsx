import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../features/shell/deferred';

const SignInScreen = deferred('SignInScreen');

export default function SignInRoute(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <SignInScreen firstWay="password" next={next} />;
}
