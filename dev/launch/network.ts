import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { portTaken } from '@cahier/server/http/listen';
import { StartupError } from '@cahier/server/startup-error';

/** Checked first, so that the refusal does not come after a minute of importing. */
export async function ensurePortIsFree(host: string, port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw portTaken(port, setting);
  });
  await once(probe.close(), 'close');
}

/** A computer on several networks may need to be told which: Expo's own setting does that. */
export function findLanAddress(): string {
  const first = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || first?.address;
  if (!address) throw new StartupError('This computer is on no local network: join the phone’s Wi-Fi, or drop --lan.');
  return address;
}
