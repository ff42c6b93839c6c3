import {buildCrashEvent} from '@domain/crashEvent';
import {ignoreError} from '@domain/errors';
import {toIsoString} from '@domain/time';
import {guardCall} from '@storage/guardService';
import {toastShown} from '../slices/feedbackSlice';
import {flushPhotoText} from './photoThunks';
import {shareFiles} from './shareThunks';

/** Also stores pending edits, since a fatal error ends the app once this settles. */
export const reportCrash =
  (error, isFatal) =>
  async (dispatch, getState, {services}) => {
    const flush = dispatch(flushPhotoText());
    if (getState().settings.crashReports) {
      const event = buildCrashEvent({
        error,
        isFatal,
        appVersion: services.appConfig.version,
        occurredAt: toIsoString(services.clock.readTime().epochMs),
      });
      await services.crashReporter.recordEvent(event).catch(ignoreError);
    }
    await flush;
  };

export const setCrashReports =
  isEnabled =>
  async (_dispatch, _getState, {services, storage}) => {
    await storage.settings.updateSettings({crashReports: isEnabled});
    if (!isEnabled) {
      await guardCall('clearEvents', services.crashReporter.clearEvents());
    }
  };

export const shareCrashLog =
  () =>
  async (dispatch, _getState, {services, storage}) => {
    const crashEvents = await guardCall(
      'readEvents',
      services.crashReporter.readEvents(),
    );
    if (crashEvents.length === 0) {
      dispatch(
        toastShown({tone: 'info', messageKey: 'settings.crashLogEmpty'}),
      );
      return;
    }
    const bytes = new TextEncoder().encode(
      JSON.stringify(crashEvents, null, 2),
    );
    const writeFile = path => storage.files.writeBytes(path, bytes);
    await dispatch(
      shareFiles([{fileName: 'stampline-crash-log.json', writeFile}]),
    );
  };
