import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** "(212) 555-0134" for a North American number, "+44 20 7946 0958" for any other. */
export function formatPhoneNumber(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return phone;
  return parsed.countryCallingCode === '1' ? parsed.formatNational() : parsed.formatInternational();
}

/** Applies `formatPhoneNumber` to each E.164 number in `text`. */
export function formatPhoneNumbersInText(text: string): string {
  return text.replace(/\+\d{8,15}\b/g, formatPhoneNumber);
}

/** Returns `text` in E.164, or undefined if it is not a complete number. */
export function parsePhoneNumber(text: string): string | undefined {
  const parsed = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
  const isLocalNumber = parsed?.countryCallingCode === '1' && parsed.nationalNumber.length < 10;
  return parsed?.isPossible() && !isLocalNumber ? parsed.number : undefined;
}
