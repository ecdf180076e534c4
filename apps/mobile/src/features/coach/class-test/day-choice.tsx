import { TEST_LIMITS } from '@cahier/core/coach/class-tests';
import { addDays, type Day, isoWeekday } from '@cahier/core/study/days';
import type { ReactNode } from 'react';
import { formatDay } from '../../../i18n/format';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { DayField } from '../../../ui/day-field';
import { List, Row } from '../../../ui/list';
import { SegmentedControl } from '../../../ui/segmented-control';
import { testStrings } from './strings';

const FRIDAY = 5;

export function nextSchoolDays(today: Day): Day[] {
  return Array.from({ length: 7 }, (_, index) => addDays(today, index + 1)).filter((day) => isoWeekday(day) <= FRIDAY);
}

/** The coming week takes one tap. Any other day goes through the system's picker. */
export function DayChoice({ day, today, onChange }: { day: Day; today: Day; onChange: (day: Day) => void }): ReactNode {
  const t = useStrings(testStrings);
  const language = useLanguage();
  const options = nextSchoolDays(today).map((value) => ({
    value,
    label: formatDay(value, language, { weekday: 'short', day: 'numeric' }),
  }));
  const bounds = { min: today, max: addDays(today, TEST_LIMITS.daysAhead) };
  return (
    <>
      <SegmentedControl label={t.when} options={options} value={day} onChange={onChange} />
      <List>
        <Row title={t.date} trailing={<DayField label={t.date} value={day} {...bounds} onChange={onChange} />} />
      </List>
    </>
  );
}
