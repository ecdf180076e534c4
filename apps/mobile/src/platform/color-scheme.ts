import { Appearance } from 'react-native';

/** Tells the system which colours to give its own parts: keyboards, pickers, scroll bars. */
export function applyColorScheme(choice: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
