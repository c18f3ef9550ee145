const ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_$";

/** The last digit of a GlobalId, which separates the IFC objects that describe one record. */
const ROLE_DIGITS = {
  object: "0",
  aggregation: "1",
  containment: "2",
  opening: "3",
  voiding: "4",
  filling: "5",
  quantities: "6",
  quantityAssignment: "7",
  properties: "8",
  propertyAssignment: "9",
};

/** The first 21 of a GlobalId's 22 digits. */
export type GlobalIdPrefix = string;

/** MurmurHash3's finalizer: each input bit affects every output bit. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

function encodeFiveDigits(bits: number): string {
  return (
    ALPHABET[(bits >>> 24) & 63] +
    ALPHABET[(bits >>> 18) & 63] +
    ALPHABET[(bits >>> 12) & 63] +
    ALPHABET[(bits >>> 6) & 63] +
    ALPHABET[bits & 63]
  );
}

/**
 * Hashes recordKey to 122 bits. BIM tools match the elements of two exports by GlobalId, so a
 * change to this function breaks the links that users have already made.
 */
export function createGlobalIdPrefix(recordKey: string): GlobalIdPrefix {
  let first = 0x6a09e667;
  let second = 0x3c6ef372;
  let third = 0x510e527f;
  let fourth = 0x1f83d9ab;
  for (let index = 0; index < recordKey.length; index++) {
    const code = recordKey.charCodeAt(index);
    first = second ^ Math.imul(first ^ code, 0x239b961b);
    second = third ^ Math.imul(second ^ code, 0xab0e9789);
    third = fourth ^ Math.imul(third ^ code, 0x38b34ae5);
    fourth = (first >>> 15) ^ Math.imul(fourth ^ code, 0xa1e38b93);
  }
  first = mixBits(first + fourth);
  second = mixBits(second + first);
  third = mixBits(third + second);
  fourth = mixBits(fourth + third);
  return (
    ALPHABET[fourth >>> 30] +
    encodeFiveDigits(first) +
    encodeFiveDigits(second) +
    encodeFiveDigits(third) +
    encodeFiveDigits(fourth)
  );
}

/** Returns a complete GlobalId as a STEP string literal. */
export function formatGlobalId(prefix: GlobalIdPrefix, role: keyof typeof ROLE_DIGITS): string {
  return `'${prefix}${ROLE_DIGITS[role]}'`;
}
