import { createRandom, type Random, shuffle } from '@cahier/maths/random';
import type { ItemSummary } from '../content/items.ts';
import type { Need } from './needs.ts';
import { canReach } from './reach.ts';
import { minutesOf, type TaskStep, taskOf, totalMinutes } from './steps.ts';
import type { Student } from './student.ts';

type TaskRequest = Omit<Need, 'reason'> & Pick<TaskStep, 'reason'>;

interface TaskLimits {
  minutes: number;
  count?: number;
  maxTaskMinutes?: number;
}

/** A task for each need in turn, then a second one, while they fit. No two neighbours share a skill. */
export function pickTasks(
  needs: readonly TaskRequest[],
  student: Student,
  { minutes, count = Infinity, maxTaskMinutes = Infinity }: TaskLimits,
): TaskStep[] {
  const random = createRandom(student.today);
  const tasks: TaskStep[] = [];
  const isUnused = ({ id }: ItemSummary) => !tasks.some(({ itemId }) => itemId === id);

  for (const need of [...needs, ...needs]) {
    const minutesLeft = minutes - totalMinutes(tasks);
    if (minutesLeft < 1 || tasks.length >= count) break;
    const fitting = itemsFor(need, student, Math.min(minutesLeft, maxTaskMinutes), random);
    const item = fitting.find(isUnused) ?? fitting.find(({ type }) => type === 'drill');
    if (!item) continue;
    const task = taskOf(item, { chapterId: need.chapter.id, reason: need.reason });
    const index = findInsertionIndex(task, tasks);
    if (index !== undefined) tasks.splice(index, 0, task);
  }
  return tasks;
}

/** Best first: the drill that went wrong, other drills, fixed questions not met yet, then the mistake as it was. */
function itemsFor(
  { skill, chapter, mistake }: TaskRequest,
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

/** The last index with no neighbour on the same skill that adds the fewest adjacent pairs from one chapter. */
function findInsertionIndex(task: TaskStep, tasks: TaskStep[]): number | undefined {
  const indexes = Array.from({ length: tasks.length + 1 }, (_, fromEnd) => tasks.length - fromEnd);
  const getNeighbours = (index: number) => tasks.slice(Math.max(0, index - 1), index + 1);
  const sharesSkill = (other: TaskStep) => other.skillIds.some((id) => task.skillIds.includes(id));
  const countAddedPairs = (index: number) => {
    const [one, other] = getNeighbours(index).map(({ chapterId }) => chapterId);
    return Number(one === task.chapterId) + Number(other === task.chapterId) - Number(one === other);
  };
  return indexes
    .filter((index) => !getNeighbours(index).some(sharesSkill))
    .sort((a, b) => countAddedPairs(a) - countAddedPairs(b))[0];
}
