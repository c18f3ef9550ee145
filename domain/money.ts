import { joinDecimalDigits } from "@/domain/decimal-number";
import type { Language } from "@/domain/languages";

export interface Money {
  amountMinor: number;
  currency: string;
}

const FREQUENT_CURRENCY_CODES = "EUR CHF USD GBP";
const OTHER_CURRENCY_CODES = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN
  BWP BYN BZD CAD CDF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD
  HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD
  MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG
  QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD
  TZS UAH UGX UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`;

/** ISO 4217 codes in picker order: the frequent ones, then the rest alphabetically. */
export const CURRENCY_CODES: readonly string[] =
  `${FREQUENT_CURRENCY_CODES} ${OTHER_CURRENCY_CODES}`.split(/\s+/);

const ZERO_EXPONENT_CODES = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(
  " ",
);
const THREE_EXPONENT_CODES = "BHD IQD JOD KWD LYD OMR TND".split(" ");

const CURRENCY_SYMBOLS: Partial<Record<string, string>> = {
  EUR: "€",
  GBP: "£",
  ILS: "₪",
  INR: "₹",
  JPY: "¥",
  KRW: "₩",
  TRY: "₺",
  UAH: "₴",
  USD: "$",
};

const NO_BREAK_SPACE = "\u00a0";

/** Returns the ISO 4217 exponent: the number of digits in the minor unit. */
export function getCurrencyExponent(currency: string): number {
  if (ZERO_EXPONENT_CODES.includes(currency)) return 0;
  return THREE_EXPONENT_CODES.includes(currency) ? 3 : 2;
}

/** Returns the symbol of currency, or its code where it has no distinct symbol. */
export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

/** Formats amountMinor without a currency symbol, such as "-1.234,56". */
export function formatAmountDigits(
  amountMinor: number,
  currency: string,
  language: Language,
): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, "0");
  const integerLength = digits.length - exponent;
  const sign = amountMinor < 0 ? "-" : "";
  return (
    sign + joinDecimalDigits(digits.slice(0, integerLength), digits.slice(integerLength), language)
  );
}

/** Formats amountMinor as "€1,234.56" or "CHF 640.00" in English and "1.234,56 €" in German. */
export function formatAmount(amountMinor: number, currency: string, language: Language): string {
  const sign = amountMinor < 0 ? "-" : "";
  const digits = formatAmountDigits(Math.abs(amountMinor), currency, language);
  const symbol = getCurrencySymbol(currency);
  if (language === "de") return `${sign}${digits}${NO_BREAK_SPACE}${symbol}`;
  return `${sign}${symbol}${symbol === currency ? NO_BREAK_SPACE : ""}${digits}`;
}

/** Formats the nullable amount columns of a row. Returns undefined for a row without an amount. */
export function formatOptionalAmount(
  amountMinor: number | null,
  currency: string | null,
  language: Language,
): string | undefined {
  return amountMinor === null || currency === null
    ? undefined
    : formatAmount(amountMinor, currency, language);
}
