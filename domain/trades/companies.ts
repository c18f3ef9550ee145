export const TRADE_CATEGORIES = [
  "electrical",
  "plumbing",
  "heating",
  "roofing",
  "painting",
  "carpentry",
  "flooring",
  "glazing",
  "other",
] as const;
export type TradeCategory = (typeof TRADE_CATEGORIES)[number];

/** Returns the tel: URI of a number as people write it. "+49 (0)89" is dialed without the 0. */
export function createPhoneUri(phone: string): string {
  const dialedPhone = /^\s*(\+|00)/.test(phone) ? phone.replace("(0)", "") : phone;
  return `tel:${dialedPhone.replace(/[^+\d]/g, "")}`;
}
