import fs from 'node:fs';
import reactNativeConfig from '../../react-native.config.js';
import {
  listFiles,
  readJson,
  readText,
  resolvePath,
  runCommand,
} from './project.mjs';

const hasFile = (...segments) => fs.existsSync(resolvePath(...segments));

async function runAutolinking(command, platform) {
  const args = [
    'node_modules/expo/bin/autolinking',
    command,
    '--json',
    '--platform',
    platform,
  ];
  return JSON.parse(await runCommand(process.execPath, args));
}

const isExpoModule = name =>
  hasFile('node_modules', name, 'expo-module.config.json');

function isNativeLibrary(name) {
  const fileNames = fs.readdirSync(resolvePath('node_modules', name));
  return (
    name !== 'react-native' &&
    fileNames.some(
      fileName => fileName === 'android' || fileName.endsWith('.podspec'),
    )
  );
}

const isDisabled = (name, platform) =>
  reactNativeConfig.dependencies[name]?.platforms[platform] === null;

/** Autolinking copies class names from the configuration without checking them. */
function checkModuleClasses(linkedModule, platform) {
  const directory = `modules/${linkedModule.packageName}/${platform}`;
  const classNames =
    platform === 'android'
      ? linkedModule.projects.flatMap(({modules}) =>
          modules.map(entry => entry.classifier),
        )
      : linkedModule.modules.map(entry => entry.class);
  const declaredNames = listFiles(directory).flatMap(filePath => {
    const source = readText(filePath);
    const packageName = source.match(/^package (.+)$/m)?.[1];
    const className = source.match(/class (\w+)\s*:\s*Module\b/)?.[1];
    return className
      ? [[packageName, className].filter(Boolean).join('.')]
      : [];
  });
  return classNames.sort().join() === declaredNames.sort().join()
    ? []
    : [
        `${directory} declares [${declaredNames}], but its configuration lists [${classNames}].`,
      ];
}

export async function checkAutolinking(platform) {
  const [{modules}, {dependencies: libraries}] = await Promise.all([
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
    runAutolinking('react-native-config', platform),
  ]);
  const dependencyNames = Object.keys(readJson('package.json').dependencies);
  const localNames = fs
    .readdirSync(resolvePath('modules'))
    .filter(name => !name.startsWith('.'));
  const unlinkedModules = [
    ...dependencyNames.filter(isExpoModule),
    ...localNames,
  ].filter(name => !modules.some(({packageName}) => packageName === name));
  const unlinkedLibraries = dependencyNames
    .filter(name => !isExpoModule(name) && isNativeLibrary(name))
    .filter(
      name =>
        !isDisabled(name, platform) && !libraries[name]?.platforms[platform],
    );
  return [
    ...[...unlinkedModules, ...unlinkedLibraries].map(
      name => `${name} is not linked.`,
    ),
    ...modules
      .filter(({packageName}) => localNames.includes(packageName))
      .flatMap(linkedModule => checkModuleClasses(linkedModule, platform)),
  ];
}
