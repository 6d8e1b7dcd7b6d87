// Makes everything that the app takes from its packages and content files: npm run generate
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {buildCities} from './cities';
import {buildContent} from './content';
import {copyFonts} from './fonts';
import {buildHijri} from './hijri';
import {buildLicences} from './licences';
import {GENERATED} from './root';
import {buildSites} from './sites';
import {buildZones} from './zones';

mkdirSync(GENERATED, {recursive: true});
buildContent();
buildCities();
buildSites();
buildHijri();
buildZones();
buildLicences();
copyFonts();
writeFileSync(
  join(GENERATED, 'build.json'),
  JSON.stringify({usageAddress: process.env.USAGE_ADDRESS ?? ''}),
);
