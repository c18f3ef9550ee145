import type { TFunction } from "i18next";

const DIGIT_COUNT = { min: 6, max: 20 };
const MAX_LENGTH = 80;

export function isValidPhone(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, "").length;
  return (
    digitCount >= DIGIT_COUNT.min &&
    digitCount <= DIGIT_COUNT.max &&
    phone.length <= MAX_LENGTH &&
    !/\p{L}/u.test(phone)
  );
}

export function describeInvalidPhone(t: TFunction): string {
  return t("inquiries.errors.invalidPhone", DIGIT_COUNT);
}
