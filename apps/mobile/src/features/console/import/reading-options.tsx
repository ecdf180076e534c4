import type { ImportRequest } from '@cahier/core/api/authoring';
import { ENCODINGS, SEPARATORS } from '@cahier/core/authoring/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { layout } from '../parts/layout';
import { Picker } from '../parts/picker';
import { importStrings } from './strings';

export type Reading = Pick<ImportRequest, 'encoding' | 'separator'>;

interface Props {
  reading: Reading;
  hasColumns: boolean;
  onChange: (changes: Reading) => void;
}

export function ReadingOptions({ reading, hasColumns, onChange }: Props): ReactNode {
  const t = useStrings(importStrings);
  return (
    <View style={layout.grid}>
      <View style={layout.cell}>
        <Picker
          label={t.encoding}
          options={ENCODINGS.map((value) => ({ value, label: t.encodings[value] }))}
          value={reading.encoding ?? 'utf-8'}
          onChange={(encoding) => onChange({ encoding })}
        />
      </View>
      {hasColumns && (
        <View style={layout.cell}>
          <Picker
            label={t.separator}
            options={(['', ...SEPARATORS] as const).map((value) => ({ value, label: t.separators[value] }))}
            value={reading.separator ?? ''}
            onChange={(separator) => onChange({ separator: separator || undefined })}
          />
        </View>
      )}
    </View>
  );
}
