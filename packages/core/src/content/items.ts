import type { AnswerSpec } from '@cahier/maths/answers/spec';
import type { Document } from '@cahier/richtext/document';
import type { ItemSource, ItemType } from './source.ts';

// `Text` is a SourceText once a body is read, and a Document once it is compiled.

export interface KnownMistake<Text = Document> {
  given: string;
  explanation: Text;
}

/** One thing to type. */
export interface Field<Text = Document> {
  spec: AnswerSpec;
  /** Shown before the input, as in "f'(x) =". */
  label?: Text;
  /** The name of the `[[blank]]` that it fills in a table, a tree or a listing. */
  blank?: string;
  /** The first line of the student's working. Without it, only a final answer is asked. */
  start?: string;
  mistakes: KnownMistake<Text>[];
}

export type Response<Text = Document> =
  | { kind: 'typed'; fields: Field<Text>[] }
  | { kind: 'choice'; choices: Text[]; correctIndex: number }
  | { kind: 'multiple'; choices: Text[]; correctIndexes: number[] }
  /** `choices` are the justifications on offer. With none, the student marks their own by the rubric. */
  | { kind: 'trueFalse'; truth: boolean; choices: Text[]; correctIndex: number | null };

export interface Criterion<Text = Document> {
  points: number;
  text: Text;
}

export interface ExerciseQuestion<Text = Document> {
  /** Text that comes before this question and holds for the next ones too, such as "Partie B". */
  lead?: Text;
  /** Absent when the statement is the whole question. */
  prompt?: Text;
  response?: Response<Text>;
  /** What the checked response is worth in an exam. */
  points?: number;
  hints: Text[];
  steps: Text[];
  rubric: Criterion<Text>[];
}

export interface ExerciseBody<Text = Document> {
  statement: Text;
  questions: ExerciseQuestion<Text>[];
}

export interface QuestionBody<Text = Document> {
  prompt: Text;
  response: Response<Text>;
  explanation: Text;
}

export type ItemBody<Text = Document> =
  | { type: 'lesson'; body: Text }
  | { type: 'sheet'; body: Text }
  | ({ type: 'exercise' } & ExerciseBody<Text>)
  /** Drawn from a seed into the body of an exercise, where it is needed. */
  | { type: 'drill'; template: string }
  | ({ type: 'question' } & QuestionBody<Text>)
  | { type: 'card'; front: Text; back: Text }
  | { type: 'video'; videoId: string; channel: string };

/** What anyone may know of a published item, locked or not. */
export type ItemSummary = Omit<ItemSource, 'body'> & {
  order: number;
  /** The name under which an author signed it off, if one has. */
  reviewer?: string;
};

/** An item that the student may open. */
export type ContentItem<Text = Document> = ItemSummary & { chapterId: string } & ItemBody<Text>;

export type ItemOfType<Type extends ItemType, Text = Document> = Extract<ContentItem<Text>, { type: Type }>;
export type Exercise = ItemOfType<'exercise'>;
export type Drill = ItemOfType<'drill'>;
export type QuizQuestion = ItemOfType<'question'>;
export type Flashcard = ItemOfType<'card'>;
export type Video = ItemOfType<'video'>;
