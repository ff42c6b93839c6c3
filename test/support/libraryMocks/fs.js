import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {isAndroid} from './platform';
import {registerNativeModule} from './registry';

const sandboxDirectory = fs.mkdtempSync(`${tmpdir()}/stampline-sandbox-`);

export const DOCUMENT_DIRECTORY = `${sandboxDirectory}/Documents`;
export const CACHE_DIRECTORY = `${sandboxDirectory}/Caches`;
const IOS_TEMPORARY_DIRECTORY = `${sandboxDirectory}/tmp`;

/** Where the libraries write their results. */
export const getTemporaryDirectory = () =>
  isAndroid() ? CACHE_DIRECTORY : IOS_TEMPORARY_DIRECTORY;

const deleteTree = path => fs.rmSync(path, {recursive: true, force: true});

beforeEach(() => {
  [DOCUMENT_DIRECTORY, CACHE_DIRECTORY, IOS_TEMPORARY_DIRECTORY].forEach(
    path => {
      deleteTree(path);
      fs.mkdirSync(path);
    },
  );
});
afterAll(() => deleteTree(sandboxDirectory));

/** Android overwrites an existing target, and iOS rejects it. */
function createTransfer(transferSync) {
  return async (sourcePath, targetPath) => {
    if (!isAndroid() && fs.existsSync(targetPath)) {
      throw new Error('An item with the same name already exists.');
    }
    transferSync(sourcePath, targetPath);
  };
}

/** Mirrors ReactNativeFsModule.kt and ReactNativeFs.mm on a real directory. */
export const nativeFs = registerNativeModule('ReactNativeFs', {
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENT_DIRECTORY,
    CachesDirectoryPath: CACHE_DIRECTORY,
  }),
  getFSInfo: async () => ({totalSpace: 128e9, freeSpace: 40e9}),
  exists: async path => fs.existsSync(path),
  moveFile: createTransfer(fs.renameSync),
  copyFile: createTransfer(fs.copyFileSync),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  readDir: async path => fs.readdirSync(path).map(name => ({name})),
  readFile: async path => fs.readFileSync(path, 'base64'),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),

  async mkdir(path) {
    fs.mkdirSync(path, {recursive: true});
  },

  async stat(path) {
    const {size, mtimeMs} = fs.statSync(path);
    const mtime = isAndroid() ? Math.floor(mtimeMs / 1000) : mtimeMs / 1000;
    return {size, mtime, ctime: mtime};
  },

  async read(path, length, position) {
    const content = fs.readFileSync(path);
    if (isAndroid() && length > 0 && position >= content.length) {
      throw new Error('InputStream.read returned -1.');
    }
    const end = !isAndroid() && length === 0 ? undefined : position + length;
    return content.subarray(position, end).toString('base64');
  },

  async write(path, base64, position) {
    const descriptor = fs.openSync(path, fs.existsSync(path) ? 'r+' : 'w');
    fs.writeSync(descriptor, base64, position, 'base64');
    fs.closeSync(descriptor);
  },
});
