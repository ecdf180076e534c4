import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useLanguage, useStrings } from '../i18n/strings';
import { uiStrings } from './strings';

export function PageTitle({ title }: { title?: string }): ReactNode {
  const { appName } = useStrings(uiStrings);
  const language = useLanguage();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    document.title = title ? `${title} · ${appName}` : appName;
    document.documentElement.lang = language;
  }, [focused, title, appName, language]);
  return null;
}
