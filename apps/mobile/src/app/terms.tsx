import type { ReactNode } from 'react';
import { deferred } from '../features/shell/deferred';

const LegalScreen = deferred('LegalScreen');

export default function TermsRoute(): ReactNode {
  return <LegalScreen page="terms" />;
}
