import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('reports the status %s as %s', async (libraryStatus, expectedStatus) => {
  check.mockResolvedValue(libraryStatus);
  request.mockResolvedValue(libraryStatus);

  expect(await permissions.checkCamera()).toBe(expectedStatus);
  expect(await permissions.requestCamera()).toBe(expectedStatus);
});

it.each(['ios', 'android'])(
  'requests the camera permission of %s',
  async os => {
    Platform.OS = os;

    await permissions.requestCamera();

    expect(request).toHaveBeenLastCalledWith(`${os}.permission.CAMERA`);
  },
);
