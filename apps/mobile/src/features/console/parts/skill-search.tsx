import { GRADE_NAMES } from '@cahier/core/content/grades';
import type { Skill } from '@cahier/core/content/source';
import { fold } from '@cahier/core/text/fold';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { joinFacts } from '../../../i18n/format';
import { defineStrings, useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { List, Row } from '../../../ui/list';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useChapters } from '../server';

const MATCHES_SHOWN = 30;

const strings = defineStrings({
  fr: {
    find: 'Chercher',
    title: 'Chercher une compétence',
    field: 'Compétence ou chapitre',
    none: 'Aucune compétence enregistrée ne correspond.',
  },
  en: { find: 'Find', title: 'Find a skill', field: 'Skill or chapter', none: 'No saved skill matches.' },
});

type PlacedSkill = Skill & { place: string };

export function useAllSkills(): PlacedSkill[] {
  return (useChapters().data ?? []).flatMap(({ draft }) =>
    draft.skills.map((skill) => ({ ...skill, place: joinFacts(GRADE_NAMES[draft.grade], draft.title) })),
  );
}

export function SkillSearch({ skills, onPick }: { skills: PlacedSkill[]; onPick: (id: string) => void }): ReactNode {
  const t = useStrings(strings);
  /** Undefined while the sheet is closed. */
  const [query, setQuery] = useState<string>();
  const matches =
    query === undefined
      ? []
      : skills.filter(({ title, place }) => fold(`${title} ${place}`).includes(fold(query.trim())));
  const pick = (id: string) => {
    setQuery(undefined);
    onPick(id);
  };
  return (
    <>
      <Chip tone="neutral" icon={Search} label={t.find} spokenLabel={t.title} onPress={() => setQuery('')} />
      <Sheet visible={query !== undefined} title={t.title} onClose={() => setQuery(undefined)}>
        <TextField label={t.field} value={query} onChangeText={setQuery} />
        {matches.length === 0 ? (
          <Text color="soft">{t.none}</Text>
        ) : (
          <List>
            {matches.slice(0, MATCHES_SHOWN).map(({ id, title, place }) => (
              <Row key={id} title={title} subtitle={place} trailing={null} onPress={() => pick(id)} />
            ))}
          </List>
        )}
      </Sheet>
    </>
  );
}
