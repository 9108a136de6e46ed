import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import { getRegion } from './locale';
import { acceptValue, rejectValue, type ParseResult } from './parse-result';
import { removeSeparators } from './text';

export const PHONE_MIN_DIGITS = 8;
export const PHONE_MAX_DIGITS = 15;

export const PHONE_ERRORS = ['phone_required', 'phone_not_digits', 'phone_length'] as const;
export type PhoneError = (typeof PHONE_ERRORS)[number];

/** Address books keep a mobile marker after these calling codes: 52 1 (Mexico), 54 9 (Argentina). */
const MOBILE_MARKERS: Partial<Record<CountryCode, RegExp>> = {
  MX: /^(\+52|52(?=\d{11}$))1/,
  AR: /^(\+54|54(?=\d{11}$))9/,
};

/**
 * Parses a phone number as typed or pasted. A number of the locale's region becomes its national
 * number; any other keeps all its digits.
 */
export function parsePhone(text: string, locale: string): ParseResult<string, PhoneError> {
  const dialString = toDialString(text, locale);
  if (dialString === '') return rejectValue('phone_required');
  if (!/^\+?\d+$/.test(dialString)) return rejectValue('phone_not_digits');

  const digits = findNationalNumber(dialString, locale) ?? dialString.replace('+', '');
  // Removing one prefix can expose another. Parsing the result must not change it again.
  if (digits !== text) return parsePhone(digits, locale);
  if (digits.length < PHONE_MIN_DIGITS || digits.length > PHONE_MAX_DIGITS) {
    return rejectValue('phone_length');
  }
  return acceptValue(digits);
}

/** Like `parsePhone`, for text that may be only the start of a number: `+52 222` gives `222`. */
export function normalizePhoneFragment(text: string, locale: string): string {
  const phone = parsePhone(text, locale);
  const country = getCountry(locale);
  const dialString = toDialString(text, locale);
  const localPrefix = country ? `+${getCountryCallingCode(country)}` : '+';
  if (dialString.startsWith(localPrefix)) return dialString.slice(localPrefix.length);
  return phone.ok ? phone.value : dialString.replace('+', '');
}

/** Groups a parsed phone number for reading aloud: `222 123 4567`. */
export function formatPhone(digits: string, locale: string): string {
  const phone = parsePhoneNumberFromString(digits, getCountry(locale));
  const groups = phone?.formatInternational().split(' ').slice(1) ?? [];
  if (groups.length > 1 && groups.join('') === digits) {
    return groups.join(' ').replace(/(\d{3,})(\d{4})/, '$1 $2');
  }
  return digits.replace(/(\d{3})(?=\d{2})/g, '$1 ');
}

function getCountry(locale: string): CountryCode | undefined {
  const region = getRegion(locale);
  return isSupportedCountry(region) ? region : undefined;
}

function toDialString(text: string, locale: string): string {
  const compact = removeSeparators(text);
  const country = getCountry(locale);
  if (!country) return compact;
  const hasExitCode = compact.startsWith(`00${getCountryCallingCode(country)}`);
  const dialString = hasExitCode ? `+${compact.slice(2)}` : compact;
  const mobileMarker = MOBILE_MARKERS[country];
  return mobileMarker ? dialString.replace(mobileMarker, '$1') : dialString;
}

function findNationalNumber(dialString: string, locale: string): string | undefined {
  const country = getCountry(locale);
  if (!country) return undefined;
  const callingCode = getCountryCallingCode(country);
  // Parsing is slow, and most numbers have no trunk prefix (0, 1 or 8) or calling code to remove.
  if (!/^[+018]/.test(dialString) && !dialString.startsWith(callingCode)) return undefined;

  const phone = parsePhoneNumberFromString(dialString, { defaultCountry: country, extract: false });
  const isLocal = phone?.countryCallingCode === callingCode;
  if (!isLocal || !phone.isPossible()) return undefined;
  // The library adds Argentina's mobile marker to a number that was dialled with the prefix 15.
  const nationalNumber = toDialString(phone.number, locale).slice(`+${callingCode}`.length);
  return nationalNumber.length >= PHONE_MIN_DIGITS ? nationalNumber : undefined;
}
