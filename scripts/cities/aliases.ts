import {isAscii, searchKey, unspaced} from '../../src/content/cities/format';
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

/** Common names that GeoNames lacks or that the filters here drop, by its id. */
const ALSO_KNOWN_AS: Record<number, string[]> = {
  104515: ['Makkah Mukarramah', 'Mekah'],
  109223: ['Madinah Munawwarah', 'Madeenah', 'Medinah'],
  119208: ['Kum'],
  170654: ['Şam'],
  267008: ['Sur'],
  268064: ['Saida'],
  281184: ['Kudüs'],
  745044: ['إسطنبول', 'استانبول'],
  751103: ['19 Mayıs'],
  1273874: ['Kochi'],
  1625812: ['Solo'],
  1735161: ['KL'],
  1816670: ['Pekin'],
  2553604: ['Dar el Beida'],
  2797656: ['Gand'],
  3171728: ['Padua'],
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

const aliasKey = (name: string): string => unspaced(searchKey(name));

const otherSaint = (key: string): string =>
  key.replace(/\b(st|saint)\b/, word => (word === 'st' ? 'saint' : 'st'));

/** What stays the same between spellings of a name: mdn for Medina and Madinah. */
const consonantsOf = (key: string): string =>
  key.replace(/[aeiouyh ]/g, '').replace(/(.)\1/g, '$1');

function areSpelledAlike(one: string, other: string): boolean {
  const [short, long] = [one, other]
    .map(consonantsOf)
    .sort((a, b) => a.length - b.length);
  return short === long || (short.length > 2 && long.includes(short));
}

/** Tests whether a key is some city's own name, or the start of several. */
function takenBy(keys: string[]): (key: string) => boolean {
  const whole = new Set(keys);
  const starts = new Map<string, number>();
  for (const key of keys) {
    for (let length = 1; length < key.length; length++) {
      const start = key.slice(0, length);
      starts.set(start, (starts.get(start) ?? 0) + 1);
    }
  }
  return key => whole.has(key) || (starts.get(key) ?? 0) > 2;
}

/**
 * The keys of each place's other names. A region's name stands for its seat: Kocaeli for İzmit.
 * A name that people would type for other cities is left out, such as Amman's Philadelphia.
 */
export function aliasesOf(places: Place[], regions: string[]): string[][] {
  const ownKeys = places.map(place => searchKey(place.name));
  const isTaken = takenBy(ownKeys.map(unspaced));
  return places.map((place, i) => {
    const own = ownKeys[i];
    const certain = [
      place.name,
      place.asciiName,
      otherSaint(own),
      place.kind === REGION_SEAT ? shortRegion(regions[i]) : '',
      ...(ALSO_KNOWN_AS[place.id] ?? []),
    ].map(aliasKey);
    const alternates = alternatesOf(place)
      .map(aliasKey)
      .filter(key => !isTaken(key) || areSpelledAlike(key, own));
    return [...certain, ...alternates].filter(key => key !== own);
  });
}
