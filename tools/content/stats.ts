import type { ItemType } from '@cahier/core/content/source';
import { isFigureKind } from '@cahier/richtext/figures/compile-figure';
import { locate, type CourseChapter, type CourseItem, type FileProblem } from '@cahier/server/catalogue/read-course';
import { recompute } from './check/recompute.ts';
import { hasQuestions } from './draws.ts';

type Counts<Name extends string> = { id: string } & Record<Name, number>;

export interface Stats {
  chapters: Counts<'lessons' | 'sheets' | 'exercises' | 'drills' | 'questions' | 'cards' | 'videos' | 'figures'>[];
  skills: Counts<'lessons' | 'drills'>[];
  answers: { total: number; verified: number };
}

const count = (items: CourseItem[], type: ItemType) => items.filter(({ source }) => source.type === type).length;

function countFigures(items: CourseItem[]): number {
  const fences = items.flatMap(({ source }) => [...source.body.matchAll(/^[ \t>]*```(\S+)/gm)]);
  return fences.filter(([, name = '']) => isFigureKind(name)).length;
}

export async function measureCourse(chapters: CourseChapter[]): Promise<{ stats: Stats; unverified: FileProblem[] }> {
  const allItems = chapters.flatMap(({ items }) => items);
  const unverified: FileProblem[] = [];
  let total = 0;
  for (const item of allItems.filter(({ source }) => hasQuestions(source))) {
    for (const { line, expected, outcome } of (await recompute(item.source, 1)).answers) {
      total++;
      if (outcome !== 'verified') unverified.push(locate(item, { line, message: `${outcome}: ${expected}` }));
    }
  }

  const stats: Stats = {
    chapters: chapters.map(({ source: { id }, items }) => ({
      id,
      lessons: count(items, 'lesson'),
      sheets: count(items, 'sheet'),
      exercises: count(items, 'exercise'),
      drills: count(items, 'drill'),
      questions: count(items, 'question'),
      cards: count(items, 'card'),
      videos: count(items, 'video'),
      figures: countFigures(items),
    })),
    skills: chapters
      .flatMap(({ source }) => source.skills)
      .map(({ id }) => {
        const serving = allItems.filter(({ source }) => source.skills.includes(id));
        return { id, lessons: count(serving, 'lesson'), drills: count(serving, 'drill') };
      }),
    answers: { total, verified: total - unverified.length },
  };
  return { stats, unverified };
}
