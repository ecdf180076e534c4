import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import type { Outcome } from '../../data/entitlement/purchases';
import { useStrings } from '../../i18n/strings';
import { useServices } from '../../services';
import { Notice } from '../../ui/notice';
import { premiumStrings } from './strings';

const NEUTRAL = { icon: Info, tone: 'neutral' } as const;
const WAITING = { icon: Hourglass, tone: 'warning' } as const;
const WRONG = { icon: CircleAlert, tone: 'wrong' } as const;

const LOOKS = {
  cancelled: NEUTRAL,
  nothingToRestore: NEUTRAL,
  pending: WAITING,
  unconfirmed: WAITING,
  notAllowed: WRONG,
  failed: WRONG,
  taken: WRONG,
  unavailable: WRONG,
};

export function OutcomeNotice({ outcome }: { outcome: Outcome | undefined }): ReactNode {
  const t = useStrings(premiumStrings);
  const { billing } = useServices();
  if (!outcome || outcome === 'active') return null;
  // Only Apple passes a child's subscription on to a parent.
  const wording = outcome === 'pending' && billing?.store === 'apple' ? 'awaitingParent' : outcome;
  return <Notice {...LOOKS[outcome]} {...t.outcomes[wording]} />;
}
