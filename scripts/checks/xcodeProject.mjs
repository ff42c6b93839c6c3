import path from 'node:path';
import {listFiles, readJson} from './project.mjs';
import {parsePlist, parseStrings, parseXcodeProject} from './syntax.mjs';

const listByExtension = (directory, extension) =>
  listFiles(directory).filter(filePath => filePath.endsWith(extension));

const listFileNames = (directory, extension) =>
  listByExtension(directory, extension).map(filePath =>
    path.basename(filePath),
  );

function checkVersion(project) {
  const {version} = readJson('package.json');
  return Object.values(project.pbxXCBuildConfigurationSection())
    .map(configuration => configuration.buildSettings?.MARKETING_VERSION)
    .filter(
      marketingVersion => marketingVersion && marketingVersion !== version,
    )
    .map(
      marketingVersion =>
        `MARKETING_VERSION is ${marketingVersion}, but package.json has ${version}.`,
    );
}

function checkBuildFiles(project, fileNames) {
  const buildFileNames = Object.values(project.pbxBuildFileSection()).map(
    buildFile => buildFile.fileRef_comment,
  );
  return fileNames
    .filter(fileName => !buildFileNames.includes(fileName))
    .map(fileName => `${fileName} is not in the Xcode target.`);
}

function checkUsageDescriptions(infoPlist) {
  const keys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  return listByExtension('ios/Stampline', '.strings').flatMap(filePath => {
    const translations = parseStrings(filePath);
    return keys
      .filter(key => !translations[key])
      .map(key => `${filePath} lacks ${key}.`);
  });
}

/** Gradle reads the version and the fonts from their source. Xcode lists them again. */
export function checkXcodeProject() {
  const project = parseXcodeProject('ios/Stampline.xcodeproj/project.pbxproj');
  const infoPlist = parsePlist('ios/Stampline/Info.plist');
  const fontNames = listFileNames('src/assets/fonts', '.ttf');
  return [
    ...checkVersion(project),
    ...checkBuildFiles(project, [
      ...fontNames,
      ...listFileNames('ios/Stampline', '.swift'),
    ]),
    ...fontNames
      .filter(fontName => !infoPlist.UIAppFonts.includes(fontName))
      .map(fontName => `UIAppFonts lacks ${fontName}.`),
    ...checkUsageDescriptions(infoPlist),
  ];
}
