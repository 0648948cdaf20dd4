/** The body of `POST /survey`. The form and the server apply the same limits. */
import { z } from 'zod';

import { countCodePoints } from './text';

export const MIN_RATING = 1;
export const MAX_RATING = 5;
export const MAX_TEXT_ANSWER_LENGTH = 1000;

export const ratingAnswerSchema = z.int().min(MIN_RATING).max(MAX_RATING);

export const textAnswerSchema = z
  .string()
  .refine(
    (text) => countCodePoints(text) <= MAX_TEXT_ANSWER_LENGTH,
    `expected at most ${MAX_TEXT_ANSWER_LENGTH} characters`,
  );

export const surveyAnswerSchema = z.union([
  textAnswerSchema,
  z.array(textAnswerSchema),
  ratingAnswerSchema,
  z.null(),
]);

export const surveySubmissionSchema = z.object({
  id: z.guid(),
  answers: z.record(z.string(), surveyAnswerSchema),
  createdAt: z.iso.datetime({ offset: true }),
});

export type SurveyAnswer = z.infer<typeof surveyAnswerSchema>;
export type SurveySubmission = z.infer<typeof surveySubmissionSchema>;
