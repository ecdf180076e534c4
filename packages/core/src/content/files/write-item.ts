import type { ItemSource } from '../source.ts';
import { SETTING_KEYWORDS, TYPE_KEYWORDS } from './keywords.ts';

export function writeItem(item: ItemSource): string {
  const header = `=== ${TYPE_KEYWORDS[item.type]} ${item.id}${item.title && ` : ${item.title}`}`;
  return `${[header, ...writeSettings(item)].join('\n')}\n\n${item.body}\n`;
}

export function writeSettings(item: ItemSource): string[] {
  const lines = [
    item.skills.length > 0 && `@${SETTING_KEYWORDS.skills} ${item.skills.join(', ')}`,
    !item.isPremium && `@${SETTING_KEYWORDS.free}`,
    item.level && `@${SETTING_KEYWORDS.level} ${item.level}`,
    item.minutes && `@${SETTING_KEYWORDS.minutes} ${item.minutes}`,
    item.slot && `@${SETTING_KEYWORDS.slot} ${item.slot}`,
  ];
  return lines.flatMap((line) => line || []);
}
