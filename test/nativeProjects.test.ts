import { existsSync, readdirSync, readFileSync } from 'node:fs';
import appConfig from '../app.json';
import packageManifest from '../package.json';

const readText = path => readFileSync(path, 'utf8');
const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

const ANDROID_MAIN = 'android/app/src/main';
const IOS_ASSETS = 'ios/Helpings/Images.xcassets';
const androidManifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
const gradleBuild = readText('android/app/build.gradle');
const infoPlist = readText('ios/Helpings/Info.plist');
const xcodeProject = readText('ios/Helpings.xcodeproj/project.pbxproj');

function getDeclaredPermissions(manifestPath) {
  const pattern = /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;
  return existsSync(manifestPath) ? findMatches(readText(manifestPath), pattern) : [];
}

test('the Android release keeps only the permissions that reminders and haptics need', () => {
  const libraryManifests = Object.keys(packageManifest.dependencies).map(
    name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const declared = [`${ANDROID_MAIN}/AndroidManifest.xml`, ...libraryManifests].flatMap(
    getDeclaredPermissions,
  );
  const removed = findMatches(
    readText('android/app/src/release/AndroidManifest.xml'),
    /permission\.(\w+)" tools:node="remove"/g,
  );

  expect(new Set(declared.filter(permission => !removed.includes(permission)))).toEqual(
    new Set(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK']),
  );
});

test('Android backup and device transfer are disabled', () => {
  expect(androidManifest).toContain('android:allowBackup="false"');
  expect(androidManifest).toContain('android:dataExtractionRules=');
});

test('every Android resource reference resolves', () => {
  const resourcePaths = readdirSync(`${ANDROID_MAIN}/res`, { recursive: true });
  const resourceText = resourcePaths
    .filter(path => path.endsWith('.xml') && !path.includes('rn_edit_text'))
    .map(path => readText(`${ANDROID_MAIN}/res/${path}`))
    .join('');
  const definedNames = [
    ...findMatches(resourcePaths.join(), /(\w+)\.(?:xml|png)/g),
    ...findMatches(resourceText, /<(?:color|string|style) name="(\w+)"/g),
  ];
  const referencedNames = [
    ...findMatches(androidManifest + resourceText, /@\w+\/(\w+)/g),
    ...findMatches(readText('src/services/native/notifier.ts'), /smallIcon: '(\w+)'/g),
  ];

  expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
});

test.each(readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')))(
  '%s is bundled and registered on iOS',
  fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  },
);

test('the App Store icon is 1024 pixels wide and has no alpha channel', () => {
  const [{ filename }] = JSON.parse(
    readText(`${IOS_ASSETS}/AppIcon.appiconset/Contents.json`),
  ).images;
  const png = readFileSync(`${IOS_ASSETS}/AppIcon.appiconset/${filename}`);
  const header = { width: png.readUInt32BE(16), colorType: png[25] };

  expect(header).toEqual({ width: 1024, colorType: 2 });
});

test('both projects start the component that index.js registers', () => {
  expect(readText(`${ANDROID_MAIN}/java/app/helpings/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
  expect(readText('ios/Helpings/AppDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test('both projects use the identifier app.helpings', () => {
  expect(gradleBuild).toContain('applicationId "app.helpings"');
  expect(xcodeProject).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.helpings"');
});

test('both projects have the version in package.json', () => {
  expect(gradleBuild).toContain(`versionName "${packageManifest.version}"`);
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${packageManifest.version};`);
});

test('both projects are portrait only', () => {
  expect(androidManifest).toContain('android:screenOrientation="portrait"');
  expect(findMatches(infoPlist, /<string>UIInterfaceOrientation(\w+)/g)).toEqual(['Portrait']);
});
