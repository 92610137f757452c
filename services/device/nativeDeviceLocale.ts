import { getLocales } from 'expo-localization';

import type { DeviceLocale } from './deviceLocale';

export function getNativeDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  // Android reports a missing code as an empty string, and iOS as null.
  const languageCode = locale.languageCode || 'en';
  return {
    languageCode,
    regionCode: locale.regionCode || 'US',
    // `languageTag` is not used: on iOS its region is the language's, not the Region setting.
    regionTag: locale.regionCode ? `${languageCode}-${locale.regionCode}` : languageCode,
    currencyCode: locale.currencyCode,
  };
}
