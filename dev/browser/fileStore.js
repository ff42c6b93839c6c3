import {get, promisifyRequest, set} from 'idb-keyval';
import {fileDatabase} from './stores';

// A path maps to `{isDirectory}` or `{contentId, sizeBytes, modifiedAtMs}`.
// Each Blob has a key of its own, so a rename or a copy writes no bytes.
const getContentKey = contentId => `content:${contentId}`;
const getCopyCountKey = contentId => `copyCount:${contentId}`;
// "0" is the character after "/".
const getDescendantRange = path =>
  IDBKeyRange.bound(`${path}/`, `${path}0`, false, true);

const objectUrls = new Map();

const getValue = (store, key) => promisifyRequest(store.get(key));

const runTransaction = (mode, operation) =>
  fileDatabase(mode, async store => {
    const [result] = await Promise.all([
      operation(store),
      promisifyRequest(store.transaction),
    ]);
    return result;
  });

async function getFileEntry(store, path) {
  const entry = await getValue(store, path);
  if (!entry?.contentId) {
    throw new Error(`File does not exist: ${path}`);
  }
  return entry;
}

async function releaseContent(store, entry) {
  if (!entry?.contentId) {
    return;
  }
  const {contentId} = entry;
  const copyCount = await getValue(store, getCopyCountKey(contentId));
  if (copyCount > 0) {
    store.put(copyCount - 1, getCopyCountKey(contentId));
    return;
  }
  store.delete(getCopyCountKey(contentId));
  store.delete(getContentKey(contentId));
  URL.revokeObjectURL(objectUrls.get(contentId));
  objectUrls.delete(contentId);
}

async function readFile(path, start, end) {
  const blob = await fileDatabase('readonly', async store => {
    const {contentId} = await getFileEntry(store, path);
    return getValue(store, getContentKey(contentId));
  });
  return new Uint8Array(await blob.slice(start, end).arrayBuffer());
}

async function getObjectUrl(store, contentId) {
  if (!objectUrls.has(contentId)) {
    const blob = await getValue(store, getContentKey(contentId));
    // A concurrent call can have created the URL during the read.
    objectUrls.set(
      contentId,
      objectUrls.get(contentId) ?? URL.createObjectURL(blob),
    );
  }
  return objectUrls.get(contentId);
}

/** The file store on IndexedDB. Opening it reads nothing. */
export const fileStore = {
  readFile,

  async getInfo(path) {
    const {contentId, ...info} = (await get(path, fileDatabase)) ?? {};
    return contentId ? info : null;
  },

  getUri: path =>
    fileDatabase('readonly', async store => {
      const entry = await getValue(store, path);
      return entry?.contentId ? getObjectUrl(store, entry.contentId) : null;
    }),

  hasDirectory: async path =>
    Boolean((await get(path, fileDatabase))?.isDirectory),

  addDirectory: path => set(path, {isDirectory: true}, fileDatabase),

  listDescendants: path =>
    fileDatabase('readonly', store =>
      promisifyRequest(store.getAllKeys(getDescendantRange(path))),
    ),

  listFiles: () =>
    fileDatabase('readonly', async store => {
      const range = getDescendantRange('');
      const paths = await promisifyRequest(store.getAllKeys(range));
      const entries = await promisifyRequest(store.getAll(range));
      return paths.filter((_, index) => entries[index].contentId);
    }),

  async hashFile(path) {
    const digest = await crypto.subtle.digest('SHA-256', await readFile(path));
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },

  writeFile(path, bytes, modifiedAtMs) {
    const blob = new Blob([bytes]);
    const contentId = crypto.randomUUID();
    return runTransaction('readwrite', async store => {
      const replacedEntry = getValue(store, path);
      store.put(blob, getContentKey(contentId));
      store.put({contentId, sizeBytes: blob.size, modifiedAtMs}, path);
      await releaseContent(store, await replacedEntry);
    });
  },

  copyFile: (sourcePath, targetPath, modifiedAtMs) =>
    runTransaction('readwrite', async store => {
      const entry = await getFileEntry(store, sourcePath);
      const countKey = getCopyCountKey(entry.contentId);
      store.put(((await getValue(store, countKey)) ?? 0) + 1, countKey);
      store.put({...entry, modifiedAtMs}, targetPath);
    }),

  renameFile: (sourcePath, targetPath) =>
    runTransaction('readwrite', async store => {
      store.put(await getFileEntry(store, sourcePath), targetPath);
      store.delete(sourcePath);
    }),

  deleteTree: path =>
    runTransaction('readwrite', async store => {
      for (const query of [path, getDescendantRange(path)]) {
        // In sequence, because copies of one file share a count.
        for (const entry of await promisifyRequest(store.getAll(query))) {
          await releaseContent(store, entry);
        }
        store.delete(query);
      }
    }),
};
