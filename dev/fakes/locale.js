export function createFakeLocale(device) {
  return {
    getLanguageCodes: () => [device.getState().languageCode],
    getRegionCode: () => device.getState().regionCode,
  };
}
