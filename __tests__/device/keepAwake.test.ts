import {keepAwake} from '../../src/services/device/keepAwake';

const mockScreen = {staysOn: false};

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockScreen.staysOn = true),
  deactivateKeepAwake: () => (mockScreen.staysOn = false),
}));

test('lets the screen sleep once the hold is released', () => {
  const release = keepAwake();
  expect(mockScreen.staysOn).toBe(true);

  release();

  expect(mockScreen.staysOn).toBe(false);
});

test('keeps the screen on while another hold remains', () => {
  const releaseFirst = keepAwake();
  const releaseSecond = keepAwake();

  releaseFirst();

  expect(mockScreen.staysOn).toBe(true);
  releaseSecond();
});
