import { AGE_BANDS, type AgeBand, mayConsent } from '@cahier/core/tutor/consent';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ErrorText } from '../../ui/error-text';
import { List, Row, Section } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { consentStrings } from './consent-strings';
import { useChangeConsent } from './use-tutor-status';

export function ConsentForm({ provider, onLeave }: { provider: string; onLeave: () => void }): ReactNode {
  const t = useStrings(consentStrings);
  const [ageBand, setAgeBand] = useState<AgeBand>();
  const [parentAgrees, setParentAgrees] = useState(false);
  const { mutate, isPending, isError } = useChangeConsent();
  const chooseAge = (band: AgeBand) => {
    setAgeBand(band);
    setParentAgrees(false);
  };

  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="strong">
          {t.title}
        </Text>
        <Text>{t.sent(provider)}</Text>
        <Text variant="caption" color="soft">
          {t.kept}
        </Text>
      </Card>
      <Section title={t.age}>
        <SegmentedControl
          label={t.age}
          options={AGE_BANDS.map((value) => ({ value, label: t.ages[value] }))}
          value={ageBand}
          onChange={chooseAge}
        />
      </Section>
      {ageBand === '15to17' && (
        <List>
          <Row
            multiple
            title={t.parent}
            icon={parentAgrees ? SquareCheck : Square}
            iconColor={parentAgrees ? 'ink' : 'soft'}
            checked={parentAgrees}
            trailing={null}
            onPress={() => setParentAgrees(!parentAgrees)}
          />
        </List>
      )}
      {isError && <ErrorText>{t.notSaved}</ErrorText>}
      {ageBand === 'under15' ? (
        <>
          <Notice icon={Lightbulb} tone="warning" title={t.tooYoung} message={t.tooYoungBody} />
          <Button label={t.backToExercise} onPress={onLeave} />
        </>
      ) : (
        <Button
          label={t.agree}
          disabled={!mayConsent(ageBand, parentAgrees)}
          busy={isPending}
          onPress={() => ageBand && mutate({ provider, ageBand, parentAgrees })}
        />
      )}
    </>
  );
}
