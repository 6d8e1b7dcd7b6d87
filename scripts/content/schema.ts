import {z} from 'zod';
import {INTENTIONS, PATH_LENGTH} from '../../src/model/content';

const required = {
  required_error: 'is missing',
  invalid_type_error: 'is empty or is not text',
};
const line = z.string(required).trim().min(1, 'is empty');

// What Sora draws, and ﷺ, which the app sets in Amiri Quran.
const UNDRAWN = /[^\n -~āīūĀĪŪ‘’“”–…ﷺ]/u;
const english = line.refine(
  text => !UNDRAWN.test(text),
  text => ({
    message: `has "${UNDRAWN.exec(text)?.[0]}", which the app does not set`,
  }),
);

const countWords = (text: string): number => text.split(/\s+/).length;
const prose = (least: number, most: number) =>
  english.refine(
    text => countWords(text) >= least && countWords(text) <= most,
    text => ({
      message: `has ${countWords(text)} words and needs ${least} to ${most}`,
    }),
  );

const id = line.regex(
  /^[a-z0-9]+(-[a-z0-9]+)*$/,
  'takes small letters, digits and hyphens',
);

const QURAN = String.raw`Quran \d+:\d+(-\d+)?`;
const TWO_SAHIHS = String.raw`Sahih (al-Bukhari|Muslim) \d+`;
const FOUR_SUNAN = String.raw`(Jami at-Tirmidhi|Sunan (Abu Dawud|an-Nasa'i|Ibn Majah)) \d+ \((sahih|hasan|hasan sahih), al-Albani\)`;
const CITATION = `(${QURAN}|${TWO_SAHIHS}|${FOUR_SUNAN})`;
const source = line.regex(
  new RegExp(`^${CITATION}(; ${CITATION})*$`),
  'must read like "Quran 94:5-6; Sahih Muslim 2699; Jami at-Tirmidhi 2516 (sahih, al-Albani)"',
);

const passage = {
  quran: line.regex(/^\d+:\d+(-\d+)?$/, 'must read like 2:255 or 94:5-6'),
  words: line.regex(/^\d+-\d+$/, 'must read like 3-9').optional(),
};

/** Left out where another use of the same passage gives it. */
const meaning = english.optional();

/** Scripture is either a Quran passage, named, or a hadith's Arabic with its source. */
const scripture = z.object({
  quran: passage.quran.optional(),
  words: passage.words,
  arabic: line
    .regex(
      /^[\u0621-\u0652\u0670 ،؟.:]+$/,
      'takes Arabic letters, vowels and punctuation only',
    )
    .optional(),
  source: source.optional(),
  meaning,
});
export type Scripture = z.infer<typeof scripture>;

function checkOrigin(text: Scripture, context: z.RefinementCtx): void {
  const complain = (field: string, message: string): void =>
    context.addIssue({code: 'custom', path: [field], message});
  for (const field of ['arabic', 'source'] as const) {
    if (text.quran && text[field]) {
      complain(field, 'is filled in from "quran": leave it out');
    } else if (!text.quran && !text[field]) {
      complain(field, 'is missing');
    }
  }
  if (text.words && !text.quran) {
    complain('words', 'goes only with "quran"');
  }
  if (text.source?.includes('Quran')) {
    complain(
      'source',
      'cannot be the Quran, whose text is never typed: use "quran"',
    );
  }
}

const recited = scripture.extend({
  id,
  title: english,
  transliteration: english,
});

export const verse = z
  .object({
    ...passage,
    title: english,
    meaning,
    reflection: prose(30, 70),
  })
  .strict();

export const supplication = recited
  .extend({
    intentions: z.array(z.enum(INTENTIONS)).min(1).optional(),
    note: prose(12, 70),
  })
  .strict()
  .superRefine(checkOrigin);

export const phrase = recited.strict().superRefine(checkOrigin);

export const libraryPiece = z
  .object({
    id,
    title: english,
    summary: prose(5, 25),
    free: z.boolean().default(false),
    source,
    body: prose(200, 400),
  })
  .strict();

export const path = z
  .object({
    id,
    order: z.number().int(),
    title: english,
    theme: prose(3, 16),
    free: z.boolean().default(false),
    intentions: z.array(z.enum(INTENTIONS)),
    days: z
      .array(
        z
          .object({
            title: english,
            text: scripture.strict().superRefine(checkOrigin),
            reading: prose(120, 220),
            readingSource: source.optional(),
            supplication: id,
            task: english,
            question: english.refine(
              text => text.endsWith('?'),
              'must end with a question mark',
            ),
          })
          .strict(),
      )
      .length(PATH_LENGTH),
  })
  .strict();
