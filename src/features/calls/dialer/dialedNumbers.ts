import { AsYouType } from 'libphonenumber-js';

/** The longest E.164 number, after the longest prefix. */
const MAX_LENGTH = 18;
const EMERGENCY_NUMBERS = ['911', '988'];

/** Keeps what a phone can dial from typed or pasted `text`. A + counts only at the start. */
export function cleanDialedNumber(text: string): string {
  return text
    .replace(/[^\d+*#]/g, '')
    .replace(/(?!^)\+/g, '')
    .slice(0, MAX_LENGTH);
}

export function formatDialedNumber(dialedNumber: string): string {
  // AsYouType drops * and #, and puts three digits in parentheses as if they were an area code.
  const isFormattable = dialedNumber.length > 3 && !/[*#]/.test(dialedNumber);
  return isFormattable ? new AsYouType('US').input(dialedNumber) : dialedNumber;
}

/** These need the phone's own network, which gives the caller's location and needs no data. */
export function isEmergencyNumber(dialedNumber: string): boolean {
  return EMERGENCY_NUMBERS.includes(dialedNumber);
}
