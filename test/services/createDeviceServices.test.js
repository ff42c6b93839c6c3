import {createTestServices} from '../support/createTestServices';
import '../support/libraryMocks';
import {installNativeModuleMocks} from '../support/nativeModuleMocks';
import {createDeviceServices} from '@services/createDeviceServices';

const listMembers = services =>
  Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map(memberName => `${serviceName}.${memberName}`),
  );

test('has every service and member that the fakes have', () => {
  installNativeModuleMocks();
  const deviceMembers = listMembers(createDeviceServices());
  const fakeMembers = listMembers(createTestServices().services);

  expect(fakeMembers).toContain('camera.capturePhoto');
  expect(fakeMembers.filter(name => !deviceMembers.includes(name))).toEqual([]);
});
