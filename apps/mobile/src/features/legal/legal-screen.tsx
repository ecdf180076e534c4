import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useServices } from '../../services';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Topics } from '../../ui/topics';
import { privacyTopics } from './privacy-topics';
import { legalStrings } from './strings';
import { termsTopics } from './terms-topics';

const PAGES = { privacy: privacyTopics, terms: termsTopics };

export function LegalScreen({ page }: { page: keyof typeof PAGES }): ReactNode {
  const t = useStrings(legalStrings);
  const topics = useStrings(PAGES[page]);
  const { publisher } = useServices();
  return (
    <Screen header={<Header title={t[page]} fallback="/settings" />}>
      <Topics topics={publisher ? [...topics, { title: t.publisher, text: publisher }] : topics} />
    </Screen>
  );
}
