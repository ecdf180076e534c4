import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { sizes } from '../../ui/theme';
import { premiumStrings } from './strings';
import { Unlocks } from './unlocks';

interface Props {
  /** Sits in the header. */
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ trailing, footer, children }: Props): ReactNode {
  const t = useStrings(premiumStrings);
  return (
    <Screen
      maxWidth={sizes.form}
      header={<Header title={t.premium} leave="close" trailing={trailing} />}
      footer={footer}
    >
      <Text variant="title">{t.headline}</Text>
      <Unlocks />
      {children}
    </Screen>
  );
}
