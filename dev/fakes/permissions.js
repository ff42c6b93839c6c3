import {injectFaults} from './faults';

export function createFakePermissions(device) {
  const getStatus = async name => device.getState()[`${name}Permission`];

  function requestPermission(name) {
    device.activity.permissionRequests.push(name);
    return getStatus(name);
  }

  async function openSettings(pageName) {
    device.activity.openedSettings.push(pageName);
  }

  return injectFaults(device, 'permissions', {
    checkCamera: () => getStatus('camera'),
    requestCamera: () => requestPermission('camera'),
    checkLocation: () => getStatus('location'),
    requestLocation: () => requestPermission('location'),
    openAppSettings: () => openSettings('app'),
    openLocationSettings: () => openSettings('location'),
  });
}
