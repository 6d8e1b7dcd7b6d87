import notices from './generated/licences.json';

export const LICENCES = notices.map(({name, paragraphs}) => ({
  // A package's name may wrap after its slash.
  title: name.replace('/', '/\u200B'),
  paragraphs,
}));
