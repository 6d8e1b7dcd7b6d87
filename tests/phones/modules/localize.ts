// After react-native-localize's NativeRNLocalize.ts.
import type {Device} from '../device/Device';

export function localize(device: Device) {
  const locale = {country: 'TR', uses24Hours: true};

  device.native.provide('RNLocalize', app => ({
    // The app asks for these each second, which would fill the log.
    plain: {
      getTimeZone: () => device.zone,
      uses24HourClock: () => locale.uses24Hours,
      getCountry: () => locale.country,
      getLocales: () =>
        app.copy([
          {
            languageCode: 'en',
            countryCode: locale.country,
            languageTag: `en-${locale.country}`,
            isRTL: false,
          },
        ]),
    },
  }));
  return locale;
}
