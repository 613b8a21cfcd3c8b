import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import sdkVersions from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';
import { dependencies, devDependencies } from '@/package.json';
import { expo, ROOT } from '@/scripts/commands';

const PROJECT = join(ROOT, '.cache/native');
const MAIN = 'android/app/src/main';
const read = (path: string) => readFileSync(join(PROJECT, path), 'utf8');
const { readAndroidManifestAsync: readManifest, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const ownModules = readdirSync(join(ROOT, 'modules')).map((name) => join(ROOT, 'modules', name));
const packages = [
  ...Object.keys(dependencies).map((name) => join(ROOT, 'node_modules', name)),
  ...ownModules,
];

let manifest;

beforeAll(async () => {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(PROJECT, name), { recursive: true });
  }
  await expo(['prebuild', '--no-install'], { cwd: PROJECT, env: { NODE_ENV: 'production' } });
  manifest = await readManifest(join(PROJECT, MAIN, 'AndroidManifest.xml'));
}, 300_000);

describe('Android', () => {
  test('asks only for the permissions it uses, counting those that libraries add', async () => {
    const libraries = packages
      .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const manifests = [manifest, ...(await Promise.all(libraries.map(readManifest)))];
    const entries = manifests.flatMap((one) => one.manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const removed = entries
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const kept = entries.map((entry) => entry['android:name']).filter((name) => !removed.includes(name));

    expect([...new Set(kept)].sort().map((name) => name.replace('android.permission.', ''))).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ]);
  });

  test('refuses cleartext and declares the download service', () => {
    const application = getMainApplicationOrThrow(manifest);
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:supportsRtl': 'true',
    });
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['dataSync']);
  });

  test.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    '%s keeps notes, not books',
    (attribute) => {
      const { $ } = getMainApplicationOrThrow(manifest);
      const rules = read(`${MAIN}/res/${$[attribute].slice(1)}.xml`);
      expect($['android:allowBackup']).toBe('true');
      expect(rules).toContain('<exclude domain="file" path="books"/>');
      expect(rules).not.toMatch(/<include|domain="database"|path="notes"/);
    },
  );

  test('has its identifier, link scheme, Arabic name, icons and a roomy database', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'org.kurrasa.app'");
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('kurrasa');
    expect(read(`${MAIN}/res/values-b+ar/strings.xml`)).toContain('كرّاسة');
    expect(read(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('@mipmap/ic_launcher_monochrome');
    expect(readdirSync(join(PROJECT, MAIN, 'res/drawable-xhdpi'))).toContain('splashscreen_logo.png');
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  });
});

describe('iOS', () => {
  test('explains the camera and microphone in both languages, and asks for nothing else', () => {
    const texts = [
      ...read('ios/Kurrasa/Info.plist').matchAll(/(NS\w+UsageDescription)<\/key>\s*<string>(.*?)</g),
    ];
    // A build phase strips the development client's own entry from release builds.
    const released = texts.filter(([, , text]) => !text.startsWith('Expo Dev Launcher'));
    expect(released.map(([, key]) => key)).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
    for (const [, key, text] of released) {
      expect(text).toMatch(/^Kurrasa uses/);
      expect(read('ios/Kurrasa/Supporting/ar.lproj/InfoPlist.strings')).toMatch(
        new RegExp(`${key}"? = "تستخدم`),
      );
    }
  });

  test('refuses cleartext, has no background mode, and has its identifier and link scheme', () => {
    const info = read('ios/Kurrasa/Info.plist');
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(info).not.toContain('UIBackgroundModes');
    expect(info).toContain('<string>kurrasa</string>');
    expect(read('ios/Kurrasa.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?org.kurrasa.app/,
    );
  });
});

test.each([
  ['android', 'android', /^android\/build\.gradle(\.kts)?$/],
  ['ios', 'apple', /\.podspec$/],
])('autolinking finds every native module on %s', (system, expoName, buildFile) => {
  const autolink = (...args: string[]) =>
    execFileSync(process.execPath, [require.resolve('expo/bin/autolinking'), ...args, '--json'], {
      cwd: ROOT,
    });
  const found = `${autolink('resolve', '-p', expoName)}${autolink('react-native-config', '-p', system)}`;
  const filesIn = (folder: string) =>
    ['.', system].flatMap((part) =>
      existsSync(join(folder, part)) ? readdirSync(join(folder, part)).map((name) => `${part}/${name}`) : [],
    );
  const native = packages.filter(
    (folder) => !folder.endsWith('/react-native') && filesIn(folder).some((file) => buildFile.test(file)),
  );

  expect(native.length).toBeGreaterThan(20);
  expect(native.filter((folder) => !found.includes(`${folder}/`) && !found.includes(`${folder}"`))).toEqual(
    [],
  );
});

test("each dependency matches the SDK's version table", () => {
  const installed = (name: string) =>
    JSON.parse(readFileSync(join(ROOT, 'node_modules', name, 'package.json'), 'utf8'));
  const listed = Object.keys({ ...dependencies, ...devDependencies }).filter((name) => name in sdkVersions);
  expect(listed).toContain('react-native');
  expect(listed.filter((name) => !satisfies(installed(name).version, sdkVersions[name]))).toEqual([]);
});
