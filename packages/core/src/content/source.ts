import type { Grade } from './grades.ts';

export const ITEM_TYPES = ['lesson', 'sheet', 'exercise', 'drill', 'question', 'card', 'video'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** Titles are public, so quiz questions and cards have none: a locked one shows no text at all. */
export function hasTitle(type: ItemType): boolean {
  return type !== 'question' && type !== 'card';
}

/** 1: getting started, 2: practice, 3: test or exam standard. */
export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

export interface Skill {
  id: string;
  /** Plain text. */
  title: string;
  /** Skill ids, from any grade. */
  prerequisites: string[];
}

/** A chapter as its author describes it. */
export interface ChapterSource {
  id: string;
  grade: Grade;
  order: number;
  title: string;
  /** The heading that Home groups it under. */
  theme: string;
  /** An exam chapter holds the problems of mock papers. It stays out of Home's list and of completion. */
  role: 'course' | 'exam';
  /** How often the chapter comes up in the exam, from 0 to 100. */
  examWeight: number;
  skills: Skill[];
}

/** An item as its author writes it, in a file or in the console. */
export interface ItemSource {
  id: string;
  type: ItemType;
  /** Plain text. Empty for quiz questions and cards. */
  title: string;
  isPremium: boolean;
  skills: string[];
  level?: Level;
  minutes?: number;
  /** For an exam problem, the place that it can fill in a paper. */
  slot?: string;
  /** Markdown with TeX and `@` directives: see docs/content/format.md. */
  body: string;
}

/** A fault in what an author wrote, worded in French for them. Lines count from 1. */
export interface Problem {
  line: number;
  message: string;
}

/** A stretch of an item's body, with the line of the body where it starts. */
export interface SourceText {
  text: string;
  line: number;
}
