import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'UA';

/** Returns `text` in E.164 format, or null when it is not a valid phone number. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats as `+380 67 123 4567`. Returns unparsable text unchanged. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, DEFAULT_COUNTRY)?.formatInternational() ?? phone;
}

export function getPhoneUrl(phone: string): string {
  return `tel:${parsePhone(phone) ?? phone}`;
}
