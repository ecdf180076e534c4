import { createRandom, type Random, shuffle } from '@cahier/maths/random';
import type { ItemSummary } from '../content/items.ts';
import type { Need } from './needs.ts';
import { canReach } from './reach.ts';
import { minutesOf, type TaskStep, taskOf, totalMinutes } from './steps.ts';
import type { Student } from './student.ts';

type Wanted = Omit<Need, 'reason'> & Pick<TaskStep, 'reason'>;

/** A task for each need in turn, then a second one, while they fit. No two neighbours share a skill. */
export function pickTasks(
  needs: readonly Wanted[],
  student: Student,
  { minutes, count = Infinity }: { minutes: number; count?: number },
): TaskStep[] {
  const random = createRandom(student.today);
  const tasks: TaskStep[] = [];
  const isUnused = ({ id }: ItemSummary) => !tasks.some(({ itemId }) => itemId === id);

  for (const need of [...needs, ...needs]) {
    const minutesLeft = minutes - totalMinutes(tasks);
    if (minutesLeft < 1 || tasks.length >= count) break;
    const fitting = itemsFor(need, student, minutesLeft, random);
    const item = fitting.find(isUnused) ?? fitting.find(({ type }) => type === 'drill');
    if (!item) continue;
    const task = taskOf(item, { chapterId: need.chapter.id, reason: need.reason });
    const place = placeFor(task, tasks);
    if (place !== undefined) tasks.splice(place, 0, task);
  }
  return tasks;
}

/** Best first: the drill that went wrong, other drills, fixed questions not met yet, then the mistake as it was. */
function itemsFor(
  { skill, chapter, mistake }: Wanted,
  student: Student,
  minutes: number,
  random: Random,
): ItemSummary[] {
  const { reach, attempted, records } = student;
  const open = chapter.items.filter(
    (item) => item.skills.includes(skill.id) && minutesOf(item) <= minutes && canReach(item, chapter, reach),
  );
  const isDrill = ({ type }: ItemSummary) => type === 'drill';
  const missed = open.filter(({ id }) => id === mistake?.itemId);
  const unmet = open.filter(({ id }) => !attempted.has(id) && !(id in records.progress));
  return [
    ...missed.filter(isDrill),
    ...shuffle(open.filter(isDrill), random),
    ...unmet.filter(({ type }) => type === 'question'),
    ...unmet.filter(({ type }) => type === 'exercise'),
    ...missed,
  ];
}

/** Of the gaps between other skills, the last that leaves the fewest neighbours from one chapter. */
function placeFor(task: TaskStep, tasks: TaskStep[]): number | undefined {
  const gaps = Array.from({ length: tasks.length + 1 }, (_, fromEnd) => tasks.length - fromEnd);
  const around = (gap: number) => tasks.slice(Math.max(0, gap - 1), gap + 1);
  const sharesSkill = (other: TaskStep) => other.skillIds.some((id) => task.skillIds.includes(id));
  const pairsAdded = (gap: number) => {
    const [one, other] = around(gap).map(({ chapterId }) => chapterId);
    return Number(one === task.chapterId) + Number(other === task.chapterId) - Number(one === other);
  };
  return gaps.filter((gap) => !around(gap).some(sharesSkill)).sort((a, b) => pairsAdded(a) - pairsAdded(b))[0];
}
