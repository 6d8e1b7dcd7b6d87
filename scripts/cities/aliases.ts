import {isAscii, searchKey} from '../../src/content/cities/format';
import {CAPITAL, REGION_SEAT, type Place} from './places';
import {shortRegion} from './regions';

// All of GeoNames' alternate names would be several times the size of the rest of the list.
const SMALLEST_WITH_ALTERNATES = 50_000;

/** Arabic's own letters and vowels, without those that Persian and Urdu add. */
const ARABIC = /^[\u0621-\u0652\u0671 -]+$/;
const ARABIC_SCRIPT = /^[\u0621-\u06ff\u200c -]+$/;
/** Names that begin in lower case are machine transliterations; those all in capitals, airports. */
const LATIN = /^['‘’]?\p{Lu}(?=.*\p{Ll})[\p{Script=Latin}\p{M} .'‘’-]+$/u;
/** "City of", in one wiki's generated articles. */
const BOILERPLATE = /^Lungsod ng /;

/** Unicode's scripts, where a locale's script code stands for several or for a variant. */
const SCRIPTS: Record<string, string[]> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul'],
};

/** Common names that GeoNames lacks or that the filters above drop, by its id. */
const ALSO_KNOWN_AS: Record<number, string[]> = {
  104515: ['Makkah Mukarramah', 'Mekah'],
  109223: ['Madinah Munawwarah', 'Madeenah', 'Medinah'],
  745044: ['إسطنبول', 'استانبول'],
  1735161: ['KL'],
  5128581: ['NYC'],
  5368361: ['LA'],
  7521902: ['Kiritimati'],
};

const nativeScripts = new Map<string, RegExp | null>();

function nativeScript(country: string): RegExp | null {
  if (!nativeScripts.has(country)) {
    const {script = 'Latn'} = new Intl.Locale('und', {
      region: country,
    }).maximize();
    const letters = (SCRIPTS[script] ?? [script])
      .map(name => `\\p{Script=${name}}`)
      .join('');
    nativeScripts.set(
      country,
      script === 'Latn'
        ? null
        : script === 'Arab'
          ? ARABIC_SCRIPT
          : new RegExp(`^[${letters}\\p{M} -]+$`, 'u'),
    );
  }
  return nativeScripts.get(country) ?? null;
}

/** Arabic, Persian and Urdu names are kept for every town where that script is at home. */
function alternatesOf(place: Place): string[] {
  const isLarge =
    place.kind === CAPITAL || place.population >= SMALLEST_WITH_ALTERNATES;
  const native = nativeScript(place.country);
  return place.alternates.split(',').filter(name => {
    if (!isLarge) {
      return native === ARABIC_SCRIPT && native.test(name);
    }
    return LATIN.test(name)
      ? !BOILERPLATE.test(name) && isAscii(searchKey(name))
      : ARABIC.test(name) || native?.test(name);
  });
}

const otherSaint = (key: string): string =>
  key.replace(/\b(st|saint)\b/, word => (word === 'st' ? 'saint' : 'st'));

/** The search keys of a place's other names. A region's name stands for its seat: Kocaeli for İzmit. */
export function aliasesOf(place: Place, region: string): string[] {
  const own = searchKey(place.name);
  const names = [
    place.asciiName,
    otherSaint(own),
    place.kind === REGION_SEAT ? shortRegion(region) : '',
    ...(ALSO_KNOWN_AS[place.id] ?? []),
    ...alternatesOf(place),
  ];
  return [...new Set(names.map(searchKey))].filter(key => key && key !== own);
}
