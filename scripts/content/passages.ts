import type {ContentItem} from '../../src/model/content';

interface Use {
  item: ContentItem;
  place: string;
}

/** Printings differ in marks, punctuation and the forms of alif and ya, so only letters count. */
const lettersOf = (arabic: string): string =>
  arabic
    .replace(/[\u0622\u0623\u0625\u0671]/g, '\u0627')
    .replace(/\u0649/g, '\u064A')
    .replace(/[^\u0621-\u063A\u0641-\u064A]/g, '');

/** A quotation's capitals and punctuation change with the sentence around it, so only words count. */
const wordingOf = (meaning: string): string =>
  ` ${meaning} `.toLowerCase().replace(/\P{L}+/gu, ' ');

/** Every use of each Arabic passage, so that its meaning is written once. */
export class Passages {
  private readonly uses = new Map<string, Use[]>();

  add(item: ContentItem, place: string): ContentItem {
    const key = lettersOf(item.arabic ?? '');
    this.uses.set(key, [...(this.uses.get(key) ?? []), {item, place}]);
    return item;
  }

  /** Fills in each meaning that was left out, and returns the faults. */
  shareMeanings(): string[] {
    const faults: string[] = [];
    for (const uses of this.uses.values()) {
      const written = uses.find(({item}) => item.meaning);
      for (const {item, place} of uses) {
        if (!written) {
          faults.push(
            `${place}: meaning is missing, and no other use of this passage gives one`,
          );
        } else if (!item.meaning) {
          item.meaning = written.item.meaning;
        } else if (item.meaning !== written.item.meaning) {
          faults.push(
            `${place}: meaning differs from that of the same passage in ${written.place}: keep one and leave the other out`,
          );
        }
      }
    }
    return faults;
  }

  /** Compares within a surah only, since elsewhere the same letters can mean something else. */
  *excerptFaults(): Generator<string> {
    const quoted = [...this.uses].filter(
      ([, [{item}]]) => item.quran && item.meaning,
    );
    for (const [partLetters, [part]] of quoted) {
      for (const [wholeLetters, [whole]] of quoted) {
        if (
          part.item.quran?.surah === whole.item.quran?.surah &&
          wholeLetters.includes(partLetters) &&
          !wordingOf(whole.item.meaning).includes(wordingOf(part.item.meaning))
        ) {
          yield `${part.place}: meaning differs from that of the same words within ${whole.place}: word them alike`;
        }
      }
    }
  }
}
