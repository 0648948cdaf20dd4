/** The rules for one answer of the questionnaire. */
import {
  ratingAnswerSchema,
  type SurveyAnswer,
  type SurveyItem,
  textAnswerSchema,
} from '@yamabiko/schema';

/** Answers by item id. */
export type SurveyAnswers = Record<string, SurveyAnswer>;
type AnswerProblem = 'required' | 'ratingOutOfRange' | 'textTooLong';

/** An empty selection and blank text are `null`. */
export function normalizeAnswer(answer: SurveyAnswer): SurveyAnswer {
  const isEmpty = Array.isArray(answer)
    ? answer.length === 0
    : typeof answer === 'string' && answer.trim() === '';
  return isEmpty ? null : answer;
}

export function findAnswerProblem(
  item: SurveyItem,
  answer: SurveyAnswer,
): AnswerProblem | undefined {
  if (normalizeAnswer(answer) === null) return item.required ? 'required' : undefined;
  if (item.type === 'rating' && !ratingAnswerSchema.safeParse(answer).success) {
    return 'ratingOutOfRange';
  }
  if (item.type === 'text' && !textAnswerSchema.safeParse(answer).success) return 'textTooLong';
  return undefined;
}

/**
 * The draft's answer, or else the item's initial value. A pack update can change an item, so
 * only the part of `draftAnswer` that the item can still show is kept.
 */
export function getStartingAnswer(
  item: SurveyItem,
  draftAnswer: SurveyAnswer | undefined,
): SurveyAnswer {
  if (draftAnswer === undefined) return item.initialValue;
  switch (item.type) {
    case 'single':
      return item.options.find((option) => option === draftAnswer) ?? null;
    case 'multi':
      return item.options.filter((option) => isOptionSelected(draftAnswer, option));
    case 'rating':
      return typeof draftAnswer === 'number' ? draftAnswer : null;
    case 'text':
      return typeof draftAnswer === 'string' ? draftAnswer : null;
  }
}

export function isOptionSelected(answer: SurveyAnswer, option: string): boolean {
  return Array.isArray(answer) ? answer.includes(option) : answer === option;
}

/** The answer after a press on `pressedOption`. A multiple choice keeps the order of the options. */
export function applyOptionPress(
  item: SurveyItem,
  answer: SurveyAnswer,
  pressedOption: string,
): SurveyAnswer {
  if (item.type === 'single') return pressedOption;
  return item.options.filter(
    (option) => isOptionSelected(answer, option) !== (option === pressedOption),
  );
}
