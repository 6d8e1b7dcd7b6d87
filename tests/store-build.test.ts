import {spawnSync} from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ROOT} from '../scripts/root';

const CHECK = 'scripts/check-legal-links.js';
const ENVIRONMENT = 'scripts/xcode/with-environment.sh';
const PAGE = 'https://example.org/page';

const read = file => readFileSync(join(ROOT, file), 'utf8');

/** Runs the Xcode project's own bundling script in a folder where the bundler only says so. */
function bundlePhase(action, legal) {
  const [, script] = /shellScript = (".*WITH_ENVIRONMENT.*");/.exec(
    read('ios/DailyDevotion.xcodeproj/project.pbxproj'),
  );
  const root = mkdtempSync(join(tmpdir(), 'store build '));
  const ios = join(root, 'ios');
  try {
    mkdirSync(ios);
    cpSync(join(ROOT, CHECK), join(root, CHECK));
    cpSync(
      join(ROOT, 'node_modules/react-native', ENVIRONMENT),
      join(root, ENVIRONMENT),
    );
    writeFileSync(join(root, 'scripts/react-native-xcode.sh'), 'echo Bundled', {
      mode: 0o755,
    });
    writeFileSync(join(ios, '.xcode.env'), `NODE_BINARY="${process.execPath}"`);
    writeFileSync(join(root, 'app.json'), JSON.stringify({legal}));
    const {status, stdout, stderr} = spawnSync(
      'bash',
      ['-c', JSON.parse(script)],
      {
        encoding: 'utf8',
        env: {
          ...process.env,
          ACTION: action,
          REACT_NATIVE_PATH: root,
          SRCROOT: ios,
          PODFILE_DIR: ios,
        },
      },
    );
    return {status, bundled: stdout.includes('Bundled'), stderr};
  } finally {
    rmSync(root, {recursive: true});
  }
}

test.each([
  ['privacyPolicy', ''],
  ['termsOfUse', ' '],
  ['termsOfUse', 'example.org/terms'],
  ['privacyPolicy', undefined],
])('an archive refuses a %s of %p', (page, address) => {
  const legal = {privacyPolicy: PAGE, termsOfUse: PAGE, [page]: address};
  expect(bundlePhase('install', legal)).toEqual({
    status: 1,
    bundled: false,
    stderr: expect.stringContaining(`legal.${page} in app.json`),
  });
});

test.each([
  ['an archive with both links', 'install', PAGE],
  ['an ordinary build with neither', 'build', ''],
])('%s goes ahead', (_, action, address) => {
  expect(
    bundlePhase(action, {privacyPolicy: address, termsOfUse: address}),
  ).toMatchObject({status: 0, bundled: true});
});

test("Gradle's release bundle runs the same check", () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toContain(`"node", file("../../${CHECK}")`);
  expect(gradle).toMatch(/"bundleRelease".*\s+task.dependsOn checkLegalLinks/);
});

test('the privacy policy lists every usage event and no other', () => {
  const [union] = /type UsageEvent =[^;]*/.exec(read('src/services/types.ts'));
  expect(
    read('docs/privacy-policy.md')
      .match(/(?<=\| `)\w+/g)
      .sort(),
  ).toEqual(union.match(/(?<=\| ')\w+/g).sort());
});
