import {name} from '../../../app.json';
import {version} from '../../../package.json';
import {BACKUP_TYPE} from '../../../services/backup-service';
import {LANGUAGES} from '../../../translation/languages';
import {bytes, FONTS, plist, text} from './project';

const info = plist('ios/Shotline/Info.plist');
const project = text('ios/Shotline.xcodeproj/project.pbxproj');

const captures = (source, pattern) =>
  [...source.matchAll(pattern)].map(match => match[1]);

const resources = captures(project, /\/\* (\S+) in Resources \*\/,/g);

/** From the name index that opens an OpenType font's CFF table. */
const postScriptName = font => {
  const table = font.readUInt32BE(font.indexOf('CFF ') + 8);
  const index = table + font[table + 2];
  const offsetSize = font[index + 2];
  const length = font.readUIntBE(index + 3 + offsetSize, offsetSize) - 1;
  const start = index + 3 + 2 * offsetSize;
  return font.toString('latin1', start, start + length);
};

test('ships a privacy manifest with no collection and no tracking', () => {
  expect(resources).toContain('PrivacyInfo.xcprivacy');
  expect(plist('ios/Shotline/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test('declares the languages of the app', () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  expect(resources).toContain('InfoPlist.strings');
  expect(captures(project, /(\w+)\.lproj\/InfoPlist\.strings/g).sort()).toEqual(
    [...LANGUAGES].sort(),
  );
});

test('asks only for photos, with a text of its own in each language', () => {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(keys).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of keys) {
    const texts = LANGUAGES.flatMap(language =>
      captures(
        text(`ios/Shotline/${language}.lproj/InfoPlist.strings`),
        new RegExp(`^"${key}" = "([^"]+)";$`, 'gm'),
      ),
    );
    expect(new Set(texts).size).toBe(LANGUAGES.length);
    expect(texts).toContain(info[key]);
  }
});

test('bundles and registers every font', () => {
  expect(info.UIAppFonts).toEqual(FONTS);
  expect(resources).toEqual(expect.arrayContaining(FONTS));
});

// iOS finds a font by its PostScript name, and Android by its file's name.
test.each(FONTS)('%s has one name on both platforms', file => {
  expect(`${postScriptName(bytes(`assets/fonts/${file}`))}.otf`).toBe(file);
});

test('every icon has its size and no alpha, which the App Store refuses', () => {
  const folder = 'ios/Shotline/Images.xcassets/AppIcon.appiconset';
  const {images} = JSON.parse(text(`${folder}/Contents.json`));
  const RGB = 2;
  expect(images.map(image => image.size)).toContain('1024x1024');
  for (const {filename, size, scale} of images) {
    const png = bytes(`${folder}/${filename}`);
    expect({width: png.readUInt32BE(16), colourType: png[25]}).toEqual({
      width: parseFloat(size) * parseFloat(scale),
      colourType: RGB,
    });
  }
});

test('starts the registered component, at the version of the package', () => {
  expect(text('ios/Shotline/SceneDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
  expect(captures(project, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test('opens backups and logs, and gets a copy that it may move', () => {
  const declared = [
    ...info.UTExportedTypeDeclarations,
    ...info.UTImportedTypeDeclarations,
  ];
  const extensionOf = type =>
    declared.find(each => each.UTTypeIdentifier === type)
      ?.UTTypeTagSpecification['public.filename-extension'] ?? type;
  expect(
    info.CFBundleDocumentTypes.flatMap(each => each.LSItemContentTypes).flatMap(
      extensionOf,
    ),
  ).toEqual([BACKUP_TYPE.extension, 'public.json', 'uddf', 'fit']);
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});
