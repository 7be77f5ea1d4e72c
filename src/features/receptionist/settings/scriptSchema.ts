import { z } from 'zod';

export const MAX_QUESTION_COUNT = 6;

const VARIABLES = /\{(advisor_name|firm_name)\}/g;

function createSpokenTextSchema(emptyMessage: string, maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      (text) => !/[{}]/.test(text.replace(VARIABLES, '')),
      'Only {advisor_name} and {firm_name} can go in braces.',
    );
}

/** The form holds questions as objects, which `useFieldArray` needs. The output is the request. */
export const scriptSchema = z.object({
  greeting: createSpokenTextSchema('Write a greeting.', 400),
  questions: z.array(
    z
      .object({ text: createSpokenTextSchema('Write the question, or remove it.', 160) })
      .transform(({ text }) => text),
  ),
});
