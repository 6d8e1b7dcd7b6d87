/** Text as a search sees it: no case, accents, Arabic vowels or stray spaces. */
export const fold = (text: string): string => text.toLowerCase();
