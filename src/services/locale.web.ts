// react-native-localize keeps its first formatter on the web, and with it the first zone.
const options = (): Intl.ResolvedDateTimeFormatOptions =>
  new Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions();

export const zone = (): string => options().timeZone;

export const uses24Hours = (): boolean => !options().hour12;
