// Makes the phones' release bundles and checks what they hold: npm run test:bundles
// With `-- --update` it first rewrites licences/bundled-packages.json from the bundles.
import {buildLicences} from '../licences';
import {waysToPremium, webTwins} from './contents';
import {compile} from './hermes';
import {phoneBundle} from './metro';
import {listPackages, noticeFaults, packagesIn} from './notices';
import {bytecodeSizes} from './sizes';
import {webModules} from './web';

function report(claim: string, faults: string[]): void {
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${claim}`);
  faults.forEach(fault => console.log(`       ${fault}`));
  if (faults.length > 0) {
    process.exitCode = 1;
  }
}

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(3)} MB`;

async function check(): Promise<void> {
  const android = await phoneBundle('android', 'release');
  const ios = await phoneBundle('ios', 'release');
  const [sizes, iosBytes, debug, web] = await Promise.all([
    bytecodeSizes(android),
    compile(ios.file),
    phoneBundle('android', 'debug'),
    webModules(),
  ]);

  for (const [name, {modules}] of Object.entries({
    Android: android,
    iOS: ios,
  })) {
    report(`${name}: premium only from the store`, waysToPremium(modules));
    report(`${name}: no web twin`, webTwins(modules));
  }
  report(
    'The same check finds the sample store in a debug bundle',
    waysToPremium(debug.modules).some(fault => fault.includes('sample store'))
      ? []
      : ['It found none, so it may be blind to one in a release'],
  );

  const phone = [...android.modules, ...ios.modules].map(({path}) => path);
  const bundled = packagesIn([...phone, ...web]);
  if (process.argv.includes('--update')) {
    listPackages(bundled);
    buildLicences();
  }
  report(`${bundled.length} packages have notices`, noticeFaults(bundled));

  report(`iOS bytecode: ${megabytes(iosBytes)}`, []);
  for (const {name, bytes, limit} of sizes) {
    report(
      `Android bytecode ${name}: ${megabytes(bytes)}, at most ${megabytes(limit)}`,
      bytes > limit ? [`${bytes - limit} bytes over`] : [],
    );
  }
}

check();
