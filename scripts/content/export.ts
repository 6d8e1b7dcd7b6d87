// Prints the content as JSON: npm run -s content:export [-- FOLDER]
import {allItems, compileContent} from './compile';

const content = compileContent(process.argv[2]);
console.log(JSON.stringify({items: allItems(content), paths: content.paths}));
