import moment from "moment";
import "moment/locale/de";
import type { CalendarDate, Instant } from "@/domain/dates";
import { joinDecimalDigits } from "@/domain/decimal-number";
import type { Language } from "@/domain/languages";
import { formatAmount } from "@/domain/money";
import {
  AREA_UNITS,
  convertArea,
  INCHES_PER_FOOT,
  METERS_PER_INCH,
  roundArea,
  sumAreas,
  type RoomArea,
  type UnitSystem,
} from "@/domain/units";

interface FormatOptions {
  language: Language;
  unitSystem: UnitSystem;
}

export interface Formatters extends FormatOptions {
  formatNumber(value: number, fractionDigits: number): string;
  formatArea(areaM2: number, isEstimate?: boolean): string;
  /** Sums the figures that formatArea shows for rooms. One estimate makes the total an estimate. */
  formatTotalArea(rooms: readonly RoomArea[]): string;
  formatLength(lengthM: number): string;
  formatAmount(amountMinor: number, currency: string): string;
  formatByteSize(byteCount: number): string;
  formatDate(date: CalendarDate | Instant): string;
  formatDayMonth(date: CalendarDate | Instant): string;
  formatMonthYear(date: CalendarDate | Instant): string;
  formatDateTime(instant: Instant): string;
  /** A dateTime without an offset is shown as written. */
  formatWeekdayTime(dateTime: string): string;
  formatTimeAgo(instant: Instant): string;
}

const DATE_PATTERNS = {
  en: {
    date: "D MMM YYYY",
    dayMonth: "D MMM",
    monthYear: "MMM YYYY",
    dateTime: "D MMM YYYY, HH:mm",
    weekdayTime: "ddd D MMM, HH:mm",
  },
  de: {
    date: "D. MMM YYYY",
    dayMonth: "D. MMM",
    monthYear: "MMM YYYY",
    dateTime: "D. MMM YYYY, HH:mm",
    weekdayTime: "ddd, D. MMM, HH:mm",
  },
};

const BYTE_UNITS = ["kB", "MB", "GB"];

function formatFeetAndInches(lengthM: number): string {
  const inchCount = Math.round(lengthM / METERS_PER_INCH);
  return `${Math.floor(inchCount / INCHES_PER_FOOT)}′ ${inchCount % INCHES_PER_FOOT}″`;
}

export function createFormatters({ language, unitSystem }: FormatOptions): Formatters {
  const patterns = DATE_PATTERNS[language];

  function formatNumber(value: number, fractionDigits: number): string {
    const [integerPart, fractionPart = ""] = value.toFixed(fractionDigits).split(".");
    return joinDecimalDigits(integerPart, fractionPart, language);
  }

  function formatConvertedArea(area: number, isEstimate: boolean): string {
    const text = `${formatNumber(area, area === 0 ? 0 : 2)} ${AREA_UNITS[unitSystem]}`;
    return isEstimate ? `≈ ${text}` : text;
  }

  function createDateFormatter(pattern: string): (value: string) => string {
    return (value) => moment(value).locale(language).format(pattern);
  }

  return {
    language,
    unitSystem,
    formatNumber,
    formatArea: (areaM2, isEstimate = false) =>
      formatConvertedArea(roundArea(convertArea(areaM2, unitSystem)), isEstimate),
    formatTotalArea: (rooms) =>
      formatConvertedArea(
        sumAreas(rooms.map((room) => convertArea(room.areaM2, unitSystem))),
        rooms.some((room) => room.isEstimate),
      ),
    formatLength: (lengthM) =>
      unitSystem === "metric" ? `${formatNumber(lengthM, 2)} m` : formatFeetAndInches(lengthM),
    formatAmount: (amountMinor, currency) => formatAmount(amountMinor, currency, language),
    formatByteSize(byteCount) {
      const exponent = Math.min(
        Math.max(Math.floor(Math.log10(byteCount) / 3), 1),
        BYTE_UNITS.length,
      );
      return `${formatNumber(byteCount / 1000 ** exponent, exponent === 1 ? 0 : 1)} ${BYTE_UNITS[exponent - 1]}`;
    },
    formatDate: createDateFormatter(patterns.date),
    formatDayMonth: createDateFormatter(patterns.dayMonth),
    formatMonthYear: createDateFormatter(patterns.monthYear),
    formatDateTime: createDateFormatter(patterns.dateTime),
    formatWeekdayTime: createDateFormatter(patterns.weekdayTime),
    formatTimeAgo: (instant) => moment(instant).locale(language).fromNow(),
  };
}
