import pTimeout from 'p-timeout';
import uuid from 'react-native-uuid';
import {ignoreError} from '@domain/errors';
import {guardCall} from '@storage/guardService';

/** Under the cache directory. The app empties it at each start. */
export const EXPORT_DIRECTORY = 'report';

/** The services, temporary directory and cancellation of one export. */
export function createExportContext({
  services,
  files,
  cancellation,
  runExclusive,
}) {
  const {runStep, throwIfCancelled} = cancellation;
  const exportId = uuid.v4();
  const directory = `${files.cacheDirectory}/${EXPORT_DIRECTORY}/${exportId}`;
  let fileCount = 0;

  const createFilePath = extension =>
    `${directory}/${++fileCount}.${extension}`;

  const discardPath = path => files.deletePath(path).catch(ignoreError);

  /**
   * Runs `startCall`, a service call that resolves to `{filePath}`, and moves
   * its file into the directory. A cancelled call still runs natively, so it
   * keeps the lock of `serviceName` until it ends or times out.
   */
  async function produceFile({serviceName, extension, timeoutMs}, startCall) {
    let call = null;
    try {
      const result = await runStep(() =>
        runExclusive([serviceName], () => {
          throwIfCancelled();
          call = startCall(services[serviceName]);
          return pTimeout(call, {milliseconds: timeoutMs});
        }),
      );
      const filePath = createFilePath(extension);
      await runStep(() => files.moveFile(result.filePath, filePath));
      return {...result, filePath};
    } catch (error) {
      call?.then(result => discardPath(result.filePath), ignoreError);
      throw error;
    }
  }

  const getImageSource = filePath =>
    runStep(() =>
      guardCall(
        'getImageSource',
        services.pdfRenderer.getImageSource(filePath),
      ),
    );

  return {
    services,
    files,
    exportId,
    runStep,
    throwIfCancelled,
    createFilePath,
    discardPath,
    produceFile,
    getImageSource,
    createDirectory: () => runStep(() => files.makeDirectory(directory)),
    deleteDirectory: () => discardPath(directory),
  };
}
