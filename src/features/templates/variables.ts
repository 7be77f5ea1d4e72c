import type { ContactResponse, TemplateVariable, UserResponse } from '@/api/generated';
import { joinNames } from '@/lib/text';

export const MAX_BODY_LENGTH = 1600;

export const VARIABLE_LABELS = {
  '{first_name}': 'First name',
  '{advisor_name}': 'Your name',
  '{booking_link}': 'Meeting link',
};

export type Variable = keyof typeof VARIABLE_LABELS;
export type VariableValues = Record<Variable, string | null>;

export const VARIABLES = Object.keys(VARIABLE_LABELS) as Variable[];

const BRACED_TEXT = /\{+[^{}]*\}+/g;
const VARIABLE = /\{(?:first_name|advisor_name|booking_link)\}/g;

/** In a group, `{first_name}` lists every recipient, and has no value if one lacks a name. */
export function getVariableValues(
  advisor: Pick<UserResponse, 'name' | 'bookingLink'> | undefined,
  recipients: readonly Pick<ContactResponse, 'firstName'>[],
): VariableValues {
  const firstNames = recipients.map(({ firstName }) => firstName ?? '');
  return {
    '{first_name}': firstNames.every(Boolean) ? joinNames(firstNames) : null,
    '{advisor_name}': advisor?.name ?? null,
    '{booking_link}': advisor?.bookingLink ?? null,
  };
}

/** A variable without a value stays in the text. */
export function fillVariables(body: string, values: VariableValues): string {
  return body.replace(VARIABLE, (variable) => values[variable as Variable] || variable);
}

export function listMissingVariables(body: string, values: VariableValues): Variable[] {
  return VARIABLES.filter((variable) => body.includes(variable) && !values[variable]);
}

export function findUnknownVariable(body: string): string | undefined {
  return body.match(BRACED_TEXT)?.find((text) => !(text in VARIABLE_LABELS));
}

/** "No first name" or "No first name and no meeting link" */
export function describeMissingVariables(variables: readonly TemplateVariable[]): string {
  const labels = variables.map((name) => `no ${VARIABLE_LABELS[`{${name}}`].toLowerCase()}`);
  return joinNames(labels).replace(/^n/, 'N');
}
