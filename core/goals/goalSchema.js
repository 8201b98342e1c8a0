import { z } from 'zod';
import { instantSchema } from '../dates/index.js';
import { amountSchema, createAmountField } from '../money/index.js';

const MAX_GOAL_NAME_LENGTH = 60;

/** A stored goal. Its position is its index among the unfinished goals of the stored list. */
export const goalSchema = z.object({
  id: z.string(),
  name: z.string(),
  target: amountSchema.positive(),
  saved: amountSchema,
  photo_file_name: z.string().nullable(),
  completed_at: instantSchema.nullable(),
  is_completion_seen: z.boolean(),
});

export function createGoalFormSchema(currency) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give your goal a name.')
      .max(MAX_GOAL_NAME_LENGTH, `Keep the name to ${MAX_GOAL_NAME_LENGTH} characters.`),
    target: createAmountField(currency),
  });
}

/** Builds a stored goal from `id`, `name`, `target` and any other known fields. */
export function buildGoal(fields) {
  return { saved: 0, photo_file_name: null, completed_at: null, is_completion_seen: false, ...fields };
}
