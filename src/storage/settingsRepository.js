import {ignoreError} from '@domain/errors';
import {KEYS} from './keys';
import {applyPatch, assertWritable} from './schema';

export const DEFAULT_SETTINGS = {
  companyName: '',
  logoPath: null,
  logoAspectRatio: 1,
  isPro: false,
  freeExportsUsed: 0,
  lastKnownAddress: null,
  lastKnownAddressAt: null,
  lastKnownAddressLat: null,
  lastKnownAddressLng: null,
  crashReports: false,
  currentJobId: null,
};

export function createSettingsRepository({records, events}) {
  let settings = DEFAULT_SETTINGS;

  function publishSettings(storedSettings) {
    settings = {...DEFAULT_SETTINGS, ...storedSettings};
    events.emit('settingsChanged', settings);
    return settings;
  }

  async function updateSettings(patch) {
    assertWritable(patch, Object.keys(DEFAULT_SETTINGS));
    return publishSettings(
      await records.updateRecord(KEYS.settings, stored =>
        applyPatch(stored ?? DEFAULT_SETTINGS, patch),
      ),
    );
  }

  async function loadSettings() {
    publishSettings(await records.readRecord(KEYS.settings));
    if (records.isUnreadable(KEYS.settings)) {
      // Writing the defaults makes the record store copy the old text aside.
      await updateSettings({}).catch(ignoreError);
    }
  }

  return {loadSettings, updateSettings, getSettings: () => settings};
}
