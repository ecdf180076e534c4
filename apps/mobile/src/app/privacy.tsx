import type { ReactNode } from 'react';
import { deferred } from '../features/shell/deferred';

const LegalScreen = deferred('LegalScreen');

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen page="privacy" />;
}
