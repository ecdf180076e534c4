import type { ExerciseQuestion, ItemBody, Response } from './items.ts';

/** The same body with each of its texts converted, in reading order. */
export function mapTexts<From, To>(body: ItemBody<From>, convert: (text: From) => To): ItemBody<To> {
  const { type } = body;
  switch (type) {
    case 'lesson':
    case 'sheet':
      return { type, body: convert(body.body) };
    case 'exercise':
      return {
        type,
        statement: convert(body.statement),
        questions: body.questions.map((question) => mapQuestion(question, convert)),
      };
    case 'question':
      return {
        type,
        prompt: convert(body.prompt),
        response: mapResponse(body.response, convert),
        explanation: convert(body.explanation),
      };
    case 'card':
      return { type, front: convert(body.front), back: convert(body.back) };
    case 'drill':
      return { type, template: body.template };
    case 'video':
      return { type, videoId: body.videoId, channel: body.channel };
  }
}

export function textsOf<Text>(body: ItemBody<Text>): Text[] {
  const texts: Text[] = [];
  mapTexts(body, (text) => texts.push(text));
  return texts;
}

function mapQuestion<From, To>(question: ExerciseQuestion<From>, convert: (text: From) => To): ExerciseQuestion<To> {
  return {
    lead: mapOptional(question.lead, convert),
    prompt: mapOptional(question.prompt, convert),
    response: question.response && mapResponse(question.response, convert),
    points: question.points,
    hints: question.hints.map((hint) => convert(hint)),
    steps: question.steps.map((step) => convert(step)),
    rubric: question.rubric.map(({ points, text }) => ({ points, text: convert(text) })),
  };
}

function mapResponse<From, To>(response: Response<From>, convert: (text: From) => To): Response<To> {
  if (response.kind !== 'typed') return { ...response, choices: response.choices.map((choice) => convert(choice)) };
  const fields = response.fields.map((field) => ({
    ...field,
    label: mapOptional(field.label, convert),
    mistakes: field.mistakes.map(({ given, explanation }) => ({ given, explanation: convert(explanation) })),
  }));
  return { kind: 'typed', fields };
}

function mapOptional<From, To>(text: From | undefined, convert: (text: From) => To): To | undefined {
  return text === undefined ? undefined : convert(text);
}
