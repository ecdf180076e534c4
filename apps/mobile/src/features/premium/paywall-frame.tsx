import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { useFontScale } from '../../ui/font-scale';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { sizes } from '../../ui/theme';
import { LegalLinks } from '../legal/legal-links';
import { premiumStrings } from './strings';
import { Unlocks } from './unlocks';

/** In a shorter window the plans render first, so that both are visible without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 740;

interface Props {
  /** Sits in the header. */
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ trailing, footer, children }: Props): ReactNode {
  const t = useStrings(premiumStrings);
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT * useFontScale();
  return (
    <Screen
      maxWidth={sizes.form}
      header={<Header title={t.premium} leave="close" trailing={trailing} />}
      footer={footer}
    >
      <Text variant="title">{t.headline}</Text>
      {isTall && <Unlocks />}
      {children}
      {!isTall && <Unlocks />}
      <LegalLinks note={t.renewal} />
    </Screen>
  );
}
