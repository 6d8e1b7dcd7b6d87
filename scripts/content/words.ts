// Numbers the words of a passage, to choose an excerpt: npm run content:words -- 2:286
import {wordsOf} from './quran';

for (const reference of process.argv.slice(2)) {
  const words = wordsOf(reference).map(({text}, i) => `${i + 1}=${text}`);
  console.log(`${reference}\n${words.join(' ')}`);
}
