export function applyColorScheme(choice: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
