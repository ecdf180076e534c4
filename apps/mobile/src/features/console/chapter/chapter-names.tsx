import { CONTENT_LIMITS } from '@cahier/core/content/limits';
import type { ChapterSource } from '@cahier/core/content/source';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { TextField } from '../../../ui/text-field';
import { chapterFormStrings } from './strings';

type Names = Pick<ChapterSource, 'title' | 'theme'>;

export function ChapterNames({
  names,
  onChange,
}: {
  names: Names;
  onChange: (changes: Partial<Names>) => void;
}): ReactNode {
  const t = useStrings(chapterFormStrings);
  const maxLength = CONTENT_LIMITS.titleCharacters;
  return (
    <>
      <TextField
        label={t.title}
        maxLength={maxLength}
        value={names.title}
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        label={t.theme}
        hint={t.themeHint}
        maxLength={maxLength}
        value={names.theme}
        onChangeText={(theme) => onChange({ theme })}
      />
    </>
  );
}
