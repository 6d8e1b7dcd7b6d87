import {join} from 'node:path';
import type {z} from 'zod';
import type {ContentItem, Path} from '../../src/model/content';
import {ROOT} from '../root';
import {ContentFiles} from './files';
import {scatter} from './order';
import {Passages} from './passages';
import {quote} from './quran';
import * as schema from './schema';

export interface Content {
  verses: ContentItem[];
  /** The supplications that Today draws from. */
  duas: ContentItem[];
  /** Supplications for an occasion, which only paths and past days show. */
  occasions: ContentItem[];
  phrases: ContentItem[];
  library: ContentItem[];
  /** The verse or hadith and the reading of each path day. */
  pathTexts: ContentItem[];
  paths: Path[];
}

const BLANK = {
  arabic: null,
  transliteration: null,
  meaning: '',
  body: '',
  source: '',
  tags: [],
  premium: false,
};

function scriptureOf({
  quran,
  words,
  arabic,
  source,
  meaning = '',
}: schema.Scripture): Partial<ContentItem> {
  return {...(quran ? quote(quran, words) : {arabic, source}), meaning};
}

function verseOf(
  entry: z.infer<typeof schema.verse>,
  theme: string,
): ContentItem {
  return {
    ...BLANK,
    id: `verse-${entry.quran.split('-')[0].replace(':', '-')}`,
    kind: 'verse',
    title: entry.title,
    ...scriptureOf(entry),
    body: entry.reflection,
    tags: [theme],
  };
}

function duaOf(
  entry: z.infer<typeof schema.phrase>,
  tags: string[],
  body: string,
): ContentItem {
  const {id, title, transliteration} = entry;
  return {
    ...BLANK,
    id,
    kind: 'dua',
    title,
    ...scriptureOf(entry),
    transliteration,
    body,
    tags,
  };
}

function supplicationOf(
  entry: z.infer<typeof schema.supplication>,
  theme: string,
): ContentItem {
  if (theme === 'occasions' && entry.intentions) {
    throw new Error('intentions would put it in the daily draw: leave it out');
  }
  if (theme !== 'occasions' && !entry.intentions) {
    throw new Error('intentions is missing');
  }
  return duaOf(entry, entry.intentions ?? [], entry.note);
}

function pathOf(
  entry: z.infer<typeof schema.path>,
  place: string,
  passages: Passages,
): {
  order: number;
  path: Path;
  texts: ContentItem[];
} {
  const {id, order, theme, intentions} = entry;
  const premium = !entry.free;
  const texts: ContentItem[] = [];
  const days = entry.days.map((day, i) => {
    const {title} = day;
    const textId = `${id}-${i + 1}-text`;
    const readingId = `${id}-${i + 1}-reading`;
    texts.push(
      passages.add(
        {
          ...BLANK,
          id: textId,
          kind: day.text.quran ? 'verse' : 'hadith',
          title,
          ...scriptureOf(day.text),
          premium,
        },
        `${place}, day ${i + 1}`,
      ),
      {
        ...BLANK,
        id: readingId,
        kind: 'reflection',
        title,
        body: day.reading,
        source: day.readingSource ?? '',
        premium,
      },
    );
    return {
      dayIndex: i + 1,
      title,
      textId,
      readingId,
      duaId: day.supplication,
      task: day.task,
      eveningQuestion: day.question,
    };
  });
  return {
    order,
    texts,
    path: {id, title: entry.title, theme, premium, intentions, days},
  };
}

export const allItems = (content: Content): ContentItem[] => [
  ...content.verses,
  ...content.duas,
  ...content.occasions,
  ...content.phrases,
  ...content.library,
  ...content.pathTexts,
];

function* linkFaults(content: Content): Generator<string> {
  const seen = new Set<string>();
  for (const {id} of [...allItems(content), ...content.paths]) {
    if (seen.has(id)) {
      yield `${id} is used twice`;
    }
    seen.add(id);
  }
  const duas = [...content.duas, ...content.occasions];
  for (const path of content.paths) {
    for (const {dayIndex, duaId} of path.days) {
      if (!duas.some(({id}) => id === duaId)) {
        yield `paths, ${path.id}: day ${dayIndex} names the supplication ${duaId}, which does not exist`;
      }
    }
  }
}

/** Turns the editors' files into the app's records, or throws with every fault found. */
export function compileContent(
  folder: string = join(ROOT, 'content'),
): Content {
  const files = new ContentFiles(folder);
  const passages = new Passages();
  const verses = files.read('verses', schema.verse, (entry, theme, place) =>
    passages.add(verseOf(entry, theme), place),
  );
  const duas = files.read(
    'supplications',
    schema.supplication,
    (entry, theme, place) => passages.add(supplicationOf(entry, theme), place),
  );
  const shelf = (name: string, kind: 'story' | 'concept'): ContentItem[] =>
    files.read(
      name,
      schema.libraryPiece,
      ({id, title, summary, body, source, free}, theme) => ({
        ...BLANK,
        id,
        kind,
        title,
        meaning: summary,
        body,
        source,
        tags: [theme],
        premium: !free,
      }),
    );
  const paths = files
    .read('paths', schema.path, (entry, _, place) =>
      pathOf(entry, place, passages),
    )
    .sort((a, b) => a.order - b.order);
  const content: Content = {
    verses: scatter(verses, ({tags, quran}) => [...tags, quran?.surah ?? '']),
    duas: scatter(
      duas.filter(({tags}) => tags.length > 0),
      ({tags}) => tags.slice(0, 1),
    ),
    occasions: duas.filter(({tags}) => tags.length === 0),
    phrases: files.read('dhikr', schema.phrase, (entry, _, place) =>
      passages.add(duaOf(entry, ['dhikr-phrase'], ''), place),
    ),
    library: [
      ...scatter(shelf('stories', 'story'), ({tags}) => tags),
      ...shelf('concepts', 'concept'),
    ],
    pathTexts: paths.flatMap(({texts}) => texts),
    paths: paths.map(({path}) => path),
  };
  const faults = [
    ...files.faults,
    ...passages.shareMeanings(),
    ...passages.excerptFaults(),
    ...linkFaults(content),
  ];
  if (faults.length > 0) {
    throw new Error(`The content has faults:\n${faults.join('\n')}`);
  }
  return content;
}
