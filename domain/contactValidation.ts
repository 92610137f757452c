const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;

export function getPhoneDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function isValidPhone(text: string): boolean {
  const digitCount = getPhoneDigits(text).length;
  return digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

export function isValidEmail(text: string): boolean {
  return /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(text.trim());
}
