import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import app from '../app.json';
import {dependencies, version} from '../package.json';
import {ROOT} from '../scripts/root';
import {PRODUCT_IDS} from '../src/services/billing/products';
import {OUTBOX} from '../src/services/files';
import {SMALL_ICON} from '../src/services/reminders/device';

const ID = 'app.dailydevotion';
const MAIN = 'android/app/src/main';
const IOS = 'ios/DailyDevotion';
const FONTS = 'src/assets/fonts';

const bytes = file => readFileSync(join(ROOT, file));
const read = file => bytes(file).toString();
const list = folder => readdirSync(join(ROOT, folder), {recursive: true});
const all = (text, pattern) => [...text.matchAll(pattern)].map(each => each[1]);
const readAll = (folder, pattern) =>
  list(folder)
    .filter(file => pattern.test(file) && !/\.test\.|generated/.test(file))
    .map(file => read(join(folder, file)))
    .join('\n');

const source = readAll('src', /\.tsx?$/);
const manifest = read(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');
const activity = read(`${MAIN}/java/app/dailydevotion/MainActivity.kt`);
const project = read('ios/DailyDevotion.xcodeproj/project.pbxproj');
const plist = read(`${IOS}/Info.plist`);

/** A key's values in a property list: its strings, or `true` or `false`. */
function plistValues(key, text = plist) {
  const value = '(<array>[^]*?</array>|<string>.*?</string>|<\\w+/>)';
  return all(text, new RegExp(`<key>${key}</key>\\s*${value}`, 'g')).flatMap(
    xml =>
      xml.endsWith('/>') ? xml === '<true/>' : all(xml, /<string>(.*?)</g),
  );
}

function postScriptName(font) {
  const table = font.readUInt32BE(font.indexOf('name', 12) + 8);
  const strings = table + font.readUInt16BE(table + 4);
  for (let record = table + 6; record < strings; record += 12) {
    if (font.readUInt16BE(record + 6) === 6) {
      const start = strings + font.readUInt16BE(record + 10);
      const end = start + font.readUInt16BE(record + 8);
      // The name is ASCII, stored in one byte a letter or two.
      return font.toString('latin1', start, end).replaceAll('\0', '');
    }
  }
}

describe('both projects', () => {
  test("carry the app's name, id and version", () => {
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain(
      `"app_name">${app.displayName}<`,
    );
    expect(plistValues('CFBundleDisplayName')).toEqual([app.displayName]);
    expect(gradle).toContain(`applicationId = "${ID}"`);
    expect(all(project, /BUNDLE_IDENTIFIER = "(.*)"/g)).toEqual([ID, ID]);
    expect(gradle).toContain(`versionName = "${version}"`);
    expect(all(project, /MARKETING_VERSION = (.*);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('start the component that the code registers', () => {
    expect(activity).toContain(`String = "${app.name}"`);
    expect(read(`${IOS}/SceneDelegate.swift`)).toContain(
      `withModuleName: "${app.name}"`,
    );
  });

  test('are upright and read left to right', () => {
    expect(manifest).toContain('android:screenOrientation="portrait"');
    expect(manifest).toContain('android:supportsRtl="false"');
    expect(plistValues('UISupportedInterfaceOrientations')).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
    expect(read(`${IOS}/SceneDelegate.swift`)).toContain('allowRTL(false)');
  });

  test('keep the records out of cloud backups', () => {
    const [cloud] = all(
      read(`${MAIN}/res/xml/data_extraction_rules.xml`),
      /<cloud-backup>([^]*)<\/cloud-backup>/g,
    );
    for (const rules of [cloud, read(`${MAIN}/res/xml/backup_rules.xml`)]) {
      expect(rules).toContain('<exclude domain="database" path="." />');
      expect(rules).not.toContain('<include');
    }
    expect(read(`${IOS}/AppDelegate.swift`)).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('remove a half-saved copy at launch', () => {
    expect(read(`${MAIN}/java/app/dailydevotion/MainApplication.kt`)).toContain(
      `cacheDir.resolve("${OUTBOX}").deleteRecursively()`,
    );
    expect(read(`${IOS}/AppDelegate.swift`)).toContain(
      `removeItem(at: caches.appendingPathComponent("${OUTBOX}"))`,
    );
  });

  test('link every native library and no other', () => {
    const cli = join(ROOT, 'node_modules/react-native/cli.js');
    const config = JSON.parse(
      execFileSync(process.execPath, [cli, 'config'], {cwd: ROOT}).toString(),
    );
    const linked = Object.values(config.dependencies)
      .filter(({platforms}) => platforms.android && platforms.ios)
      .map(({name}) => name);
    const native = Object.keys(dependencies).filter(name =>
      existsSync(join(ROOT, 'node_modules', name, 'android/build.gradle')),
    );
    expect(linked.sort()).toEqual(native.sort());
    expect(Object.keys(config.dependencies)).toHaveLength(native.length);
    expect(config.project.android.applicationId).toBe(ID);
  });

  test('have their store products written down', () => {
    const guide = read('docs/phones.md');
    Object.values(PRODUCT_IDS).forEach(id => expect(guide).toContain(id));
  });
});

describe('the fonts', () => {
  const files = list(FONTS).sort();

  test.each(files)('%s is named as iOS will look for it', file => {
    expect(`${postScriptName(bytes(`${FONTS}/${file}`))}.ttf`).toBe(file);
  });

  test('include every family that the code names', () => {
    const named = all(source, /['"]((?:Sora|Amiri)\w*-\w+)['"]/g);
    expect(files).toEqual(
      expect.arrayContaining(named.map(family => `${family}.ttf`)),
    );
  });

  test('are linked from the one folder', () => {
    expect(gradle).toContain(`from file("../../${FONTS}")`);
    expect(project).toContain(`path = ../${FONTS};`);
    expect(all(project, /(\S+\.ttf) in Resources \*\/,/g)).toEqual(files);
    expect(plistValues('UIAppFonts')).toEqual(files);
  });
});

describe('Android', () => {
  const permissions = ending =>
    all(
      manifest,
      RegExp(`permission android:name="[\\w.]*\\.(\\w+)" ${ending}`, 'g'),
    );

  test('holds a permission only where the code calls for it', () => {
    const calledForBy = {
      POST_NOTIFICATIONS: 'requestPermission(',
      SCHEDULE_EXACT_ALARM: 'SET_EXACT_AND_ALLOW_WHILE_IDLE',
      RECEIVE_BOOT_COMPLETED: 'alarmManager',
      ACCESS_COARSE_LOCATION: 'PERMISSIONS.ACCESS_COARSE_LOCATION',
      VIBRATE: 'react-native-haptic-feedback',
      BILLING: 'react-native-iap',
      INTERNET: 'fetch(',
      WAKE_LOCK: '@notifee/react-native',
      ACCESS_NETWORK_STATE: '@notifee/react-native',
    };
    expect(permissions('/>')).toEqual(Object.keys(calledForBy));
    expect(
      Object.values(calledForBy).filter(call => !source.includes(call)),
    ).toEqual([]);
  });

  test('declares every permission that the code or a library asks for', () => {
    const libraries = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(join(ROOT, file)))
      .map(read)
      .join();
    expect(permissions('')).toEqual(
      expect.arrayContaining([
        ...all(source, /PERMISSIONS\.(\w+)/g),
        ...all(libraries, /uses-permission android:name=".*?(\w+)"/g),
      ]),
    );
  });

  test('has every resource that is named', () => {
    const xml = readAll(MAIN, /\.xml$/);
    const defined = [
      ...list(`${MAIN}/res`).map(file => file.replace(/-.*\/|\.\w+$/g, '/')),
      ...[...xml.matchAll(/<(color|bool|string|style) name="(\w+)"/g)].map(
        ([, type, name]) => `${type}/${name}/`,
      ),
    ];
    // The abc_ resources are AppCompat's.
    const named = all(xml, /[">]@(\w+\/(?!abc_)\w+)/g);
    expect(
      [...named, `drawable/${SMALL_ICON}`].filter(
        name => !defined.includes(`${name}/`),
      ),
    ).toEqual([]);
  });

  test('lets only the records go to a new phone, and only directly', () => {
    const records = '<include domain="database" path="async-storage"';
    const includes = file =>
      all(read(`${MAIN}/res/${file}.xml`), /(<include .*) \/>/g);
    expect(manifest).toContain('android:allowBackup="true"');
    expect(manifest).toContain('Rules="@xml/data_extraction_rules"');
    expect(manifest).toContain('fullBackupContent="@xml/backup_rules"');
    expect(includes('xml/data_extraction_rules')).toEqual([records]);
    expect(includes('xml-v28/backup_rules')).toEqual([
      `${records} requireFlags="deviceToDeviceTransfer"`,
    ]);
  });

  test('never signs a release with the debug key', () => {
    expect(all(gradle, /signingConfig = (.*)/g)).toEqual([
      'signingConfigs.findByName("upload")',
    ]);
    expect(gradle).not.toMatch(/Password = ["']|signingConfigs\.debug/);
  });

  test('has what its libraries need', () => {
    expect(activity).toContain('= RNScreensFragmentFactory()');
    expect(read('android/build.gradle')).toMatch(/kspVersion = /);
    expect(read('android/build.gradle')).toMatch(/LocationVersion = "21/);
    expect(manifest).toContain('windowSoftInputMode="adjustResize"');
  });

  test('has Notifee patched for this React Native', () => {
    const android = 'node_modules/@notifee/react-native/android';
    expect(
      read(`${android}/src/main/java/io/invertase/notifee/HeadlessTask.java`),
    ).not.toContain('getBridgelessEnabled');
    expect(read(`${android}/build.gradle`)).not.toContain('id "io.invertase');
  });
});

describe('iOS', () => {
  test('explains location, the only thing that needs it', () => {
    const keys = all(plist, /<key>(\w+UsageDescription)</g);
    // Upload checks want the first because the library links the call. It is never shown.
    expect(keys).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    keys.forEach(key => expect(plistValues(key)[0]).toMatch(/nearest city/));
    expect(plistValues('NSLocationDefaultAccuracyReduced')).toEqual([true]);
    expect(plistValues('UIBackgroundModes')).toEqual([]);
  });

  test('ships a privacy manifest with nothing linked or tracked', () => {
    const privacy = read(`${IOS}/PrivacyInfo.xcprivacy`);
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
    expect(read('ios/Podfile')).toContain('$RNFANoPrivacyAPI = true');
    expect(plistValues('NSPrivacyCollectedDataType', privacy)).toContain(
      'NSPrivacyCollectedDataTypeProductInteraction',
    );
    expect(
      new Set(plistValues('NSPrivacy\\w*(?:Linked|Tracking)', privacy)),
    ).toEqual(new Set([false]));
  });

  test('has its libraries patched for zones and stalled calls', () => {
    expect(
      read(
        'node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m',
      ),
    ).toContain('NSCalendarUnitTimeZone');
    expect(
      read('node_modules/react-native-iap/ios/HybridRnIap.swift'),
    ).not.toContain('await enqueueConnectedOperation(');
  });

  test('has its launch screen and an icon without transparency', () => {
    const catalog = `${IOS}/Images.xcassets`;
    expect(list(catalog)).toEqual(
      expect.arrayContaining([
        `${plistValues('UIColorName')}.colorset`,
        `${plistValues('UIImageName')}.imageset`,
      ]),
    );
    const icon = bytes(`${catalog}/AppIcon.appiconset/icon.png`);
    const [width, colourType] = [icon.readUInt32BE(16), icon[25]];
    expect({width, colourType}).toEqual({width: 1024, colourType: 2});
  });

  test("leaves the status bar's style to the code", () => {
    const scene = read(`${IOS}/SceneDelegate.swift`);
    expect(source).toContain('StatusBar.setBarStyle(');
    expect(plistValues('UIViewControllerBasedStatusBarAppearance')).toEqual([
      true,
    ]);
    expect(scene).toContain('override func createRootViewController()');
    expect(scene).toMatch(/childForStatusBarStyle: .* \{ nil \}/);
    expect(scene).toContain('{ RCTStatusBarAppearance.style }');
  });

  test('has a project file in which every reference leads somewhere', () => {
    const defined = all(project, /^\t\t([0-9A-F]{24}) .*= \{/gm);
    expect(new Set(defined).size).toBe(defined.length);
    expect(new Set(all(project, /\b([0-9A-F]{24})\b/g))).toEqual(
      new Set(defined),
    );
  });
});
