/** Where the standard's name is longer than the one that people use. */
const SHOWN_AS: Record<string, string> = {
  HK: 'Hong Kong',
  MO: 'Macao',
  PS: 'Palestine',
};

const ALSO_KNOWN_AS: Record<string, string[]> = {
  AE: ['UAE', 'Emirates', 'الإمارات'],
  CD: ['DRC', 'Democratic Republic of the Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'Great Britain', 'بريطانيا'],
  NL: ['Holland', 'The Netherlands'],
  PS: ['فلسطين'],
  SA: ['KSA', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America', 'أمريكا'],
};

const nameIn = (language: string, country: string): string =>
  new Intl.DisplayNames([language, 'en'], {type: 'region'}).of(country) ??
  country;

export const countryName = (country: string): string =>
  SHOWN_AS[country] ?? nameIn('en', country);

/** What people may type for a country: its English, Arabic and own names, and its code. */
export function countryAliases(country: string): string[] {
  const {language} = new Intl.Locale('und', {region: country}).maximize();
  return [
    countryName(country),
    nameIn('ar', country),
    nameIn(language, country),
    country,
    ...(ALSO_KNOWN_AS[country] ?? []),
  ];
}
