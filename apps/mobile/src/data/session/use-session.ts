import { useMemo } from 'react';
import { useDevice, useDeviceFields } from '../device-context';
import type { OwnerState } from '../device-state';
import { guestHasWork } from './guest-merge';
import type { Sessions } from './sessions';

interface CurrentSession extends Pick<OwnerState, 'user' | 'expired'>, Pick<Sessions, 'signIn' | 'signOut' | 'wipe'> {
  /** Whether there is anything to ask about before merging the guest into an existing account. */
  guestHasWork: () => Promise<boolean>;
}

export function useSession(): CurrentSession {
  const { signIn, signOut, wipe } = useDevice().sessions;
  const { user, expired, host } = useDeviceFields(({ user, expired, replica }) => ({
    user,
    expired,
    host: replica.host,
  }));
  return useMemo(
    () => ({ user, expired, signIn, signOut, wipe, guestHasWork: () => guestHasWork(host) }),
    [user, expired, signIn, signOut, wipe, host],
  );
}
