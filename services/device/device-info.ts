export interface DeviceInfo {
  /** ISO 639 codes, in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  usesImperialUnits: boolean;
  appVersion: string;
  systemName: string;
  systemVersion: string;
}
