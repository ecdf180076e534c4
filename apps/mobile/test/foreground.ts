import { AppState, type AppStateStatus } from 'react-native';
import { perform } from './data-harness';

const listeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function setAppState(status: AppStateStatus) {
  return perform(() => [...listeners].map((listener) => listener(status)));
}
