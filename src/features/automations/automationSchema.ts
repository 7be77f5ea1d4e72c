import { z } from 'zod';

import type { AutomationResponse } from '@/api/generated';

const INTERVAL_MESSAGE = 'Enter a number from 7 to 365.';

export const automationSchema = z.object({
  enabled: z.boolean(),
  templateId: z.string().min(1, 'Choose a template.'),
  sendTime: z.string(),
  intervalDays: z
    .string()
    .transform(Number)
    .pipe(z.int(INTERVAL_MESSAGE).min(7, INTERVAL_MESSAGE).max(365, INTERVAL_MESSAGE)),
});

export type AutomationValues = z.input<typeof automationSchema>;
export type ParsedAutomationValues = z.output<typeof automationSchema>;

export function getAutomationValues(automation?: AutomationResponse): AutomationValues {
  return {
    enabled: automation?.enabled ?? true,
    templateId: automation?.templateId ?? '',
    sendTime: automation?.sendTime ?? '09:00',
    intervalDays: String(automation?.intervalDays ?? 90),
  };
}
