export type DeviceLocale = {
  /** The preferred language, such as `es`. */
  languageCode: string;
  /** Such as `MX`. */
  regionCode: string;
  /** The locale that formats numbers in the device's region, such as `es-MX`. */
  regionTag: string;
  currencyCode: string | null;
};
