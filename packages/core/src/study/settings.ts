import type { Grade } from '../content/grades.ts';
import type { Records } from './records.ts';

export const SESSION_MINUTES = [5, 10, 20] as const;

export interface Settings {
  grade: Grade | null;
  language: 'system' | 'fr' | 'en';
  theme: 'system' | 'light' | 'dark';
  sessionMinutes: (typeof SESSION_MINUTES)[number];
  lastItemId: string | null;
}

export type SettingChoice = { [Name in keyof Settings]: { name: Name; value: Settings[Name] } }[keyof Settings];

/** Each setting is a record of its own, so that changing the theme here cannot undo a change of grade there. */
export type Setting = SettingChoice & { updatedAt: number };

const DEFAULTS: Settings = { grade: null, language: 'system', theme: 'system', sessionMinutes: 10, lastItemId: null };

export function settingOf<Name extends keyof Settings>(records: Pick<Records, 'settings'>, name: Name): Settings[Name] {
  const setting = records.settings[name];
  return setting ? (setting.value as Settings[Name]) : DEFAULTS[name];
}
