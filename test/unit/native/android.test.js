import {name} from '../../../app.json';
import {dependencies, version} from '../../../package.json';
import {BACKUP_TYPE} from '../../../services/backup-service';
import {LANGUAGES} from '../../../translation/languages';
import {childrenOf, exists, FONTS, list, text, xml} from './project';

const gradle = text('android/app/build.gradle');
const manifest = variant =>
  xml(`android/app/src/${variant}/AndroidManifest.xml`);
const [application] = childrenOf(manifest('main'), 'application');

const resource = attribute =>
  xml(`android/app/src/main/res/${application[attribute].slice(1)}.xml`);

const permissions = root =>
  Object.fromEntries(
    childrenOf(root, 'uses-permission').map(each => [
      each['android:name'].replace('android.permission.', ''),
      {upToApi: each['android:maxSdkVersion'], merge: each['tools:node']},
    ]),
  );

test('asks only for storage, up to API 28 whatever a library says', () => {
  const capped = {upToApi: '28', merge: 'replace'};
  expect(permissions(manifest('main'))).toEqual({
    WRITE_EXTERNAL_STORAGE: capped,
    READ_EXTERNAL_STORAGE: capped,
  });
});

test('a release strips INTERNET, and a debug build has it for Metro', () => {
  expect(permissions(manifest('release'))).toEqual({
    INTERNET: {merge: 'remove'},
  });
  expect(permissions(manifest('debug'))).toEqual({INTERNET: {}});
});

test("the libraries' manifests add no other permission", () => {
  const asked = Object.keys(dependencies)
    .map(library => `node_modules/${library}/android`)
    .concat('node_modules/react-native/ReactAndroid')
    .map(folder => `${folder}/src/main/AndroidManifest.xml`)
    .filter(exists)
    .flatMap(file => Object.keys(permissions(xml(file))));
  expect(asked).toEqual(['WRITE_EXTERNAL_STORAGE']);
});

test('files go into no backup and no transfer to another phone', () => {
  expect(application['android:allowBackup']).toBe('false');
  const rules = resource('android:dataExtractionRules');
  for (const route of ['cloud-backup', 'device-transfer']) {
    expect(childrenOf(rules, route)[0].children).toContainEqual(
      expect.objectContaining({tag: 'exclude', domain: 'file', path: '.'}),
    );
  }
});

test('the debug key signs only the debug build', () => {
  const uses = gradle.match(/signingConfigs\.debug/g);
  expect(uses).toHaveLength(1);
  expect(gradle).toMatch(/debug \{\s+signingConfig signingConfigs\.debug/);
});

test('declares the languages of the app', () => {
  const {children} = resource('android:localeConfig');
  expect(children.map(locale => locale['android:name'])).toEqual(LANGUAGES);
});

test('finds the fonts among its assets', () => {
  const [, assets] = gradle.match(/assets\.srcDir "(.+)"/);
  expect(list(`android/app/${assets}/fonts`)).toEqual(
    expect.arrayContaining(FONTS),
  );
});

test('starts the registered component, at the version of the package', () => {
  expect(
    text('android/app/src/main/java/com/shotline/planner/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${name}"`);
  expect(gradle).toContain(`versionName "${version}"`);
});

const [activity] = childrenOf(application, 'activity');

test('a change of text size, display size or language does not restart it', () => {
  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining([
      'fontScale',
      'density',
      'locale',
      'layoutDirection',
    ]),
  );
});

test('stores its fonts uncompressed', () => {
  expect(gradle).toMatch(/androidResources \{[^}]*noCompress "otf"/);
});

test('opens backups and logs, by type and by name, in its one running copy', () => {
  const declared = attribute =>
    childrenOf(activity, 'intent-filter')
      .filter(({children}) => children[0]['android:name'].endsWith('.VIEW'))
      .flatMap(filter => childrenOf(filter, 'data'))
      .flatMap(data => data[`android:${attribute}`] ?? []);
  expect(declared('mimeType')).toEqual(
    expect.arrayContaining([
      BACKUP_TYPE.mimeType,
      'application/json',
      'application/octet-stream',
    ]),
  );
  expect(declared('pathPattern').map(path => path.split('.').pop())).toEqual([
    BACKUP_TYPE.extension,
    'json',
    'uddf',
    'fit',
  ]);
  expect(activity['android:launchMode']).toBe('singleTask');
});
