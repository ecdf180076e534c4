import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { goHome } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { sizes } from '../../ui/theme';
import { GradeList } from './grade-list';
import { onboardingStrings } from './strings';

export function GradeScreen(): ReactNode {
  const t = useStrings(onboardingStrings);
  return (
    <Screen maxWidth={sizes.form} header={router.canGoBack() && <Header />} title={t.gradeQuestion}>
      <Text color="soft">{t.gradeNote}</Text>
      <GradeList onChosen={goHome} />
    </Screen>
  );
}
