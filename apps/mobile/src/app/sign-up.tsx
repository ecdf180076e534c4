import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../features/shell/deferred';

const SignInScreen = deferred('SignInScreen');

export default function SignUpRoute(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <SignInScreen firstWay="signUp" next={next} />;
}
