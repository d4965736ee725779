export interface DeviceInfo {
  appVersion: string;
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
}
