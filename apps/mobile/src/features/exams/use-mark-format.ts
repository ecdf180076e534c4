import type { Mark } from '@cahier/core/study/records';
import { formatNumber } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { answerStrings } from '../answer/strings';

interface MarkFormat {
  /** "4,5". */
  number: (points: number) => string;
  /** "4,5 pt". */
  points: (points: number) => string;
  /** "3 / 4,5". */
  mark: (mark: Mark) => string;
}

export function useMarkFormat(): MarkFormat {
  const language = useLanguage();
  const t = useStrings(answerStrings);
  const number = (points: number) => formatNumber(points, language, 2);
  return {
    number,
    points: (points) => t.points(number(points)),
    mark: ({ points, outOf }) => `${number(points)}\u00A0/\u00A0${number(outOf)}`,
  };
}
