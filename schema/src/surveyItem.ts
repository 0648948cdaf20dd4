/** The pack record for one question of the questionnaire. */
import { z } from 'zod';

import { idSchema, translationSchema } from './primitives';
import { surveyAnswerSchema } from './surveyResponse';

export const surveyItemSchema = z.object({
  id: idSchema,
  type: z.enum(['single', 'multi', 'rating', 'text']),
  label: z.string(),
  labelEn: translationSchema,
  options: z.array(z.string()),
  /** Display text by index. An answer always holds the entry of `options`. */
  optionsEn: z.array(z.string()).optional(),
  initialValue: surveyAnswerSchema,
  required: z.boolean(),
});

export type SurveyItem = z.infer<typeof surveyItemSchema>;
