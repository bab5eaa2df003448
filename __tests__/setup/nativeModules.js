import 'react-native-gesture-handler/jestSetup';

// echarts looks for these when it loads. React Native defines both.
globalThis.self = globalThis;
globalThis.navigator = {product: 'ReactNative'};

jest.mock('@shopify/react-native-skia', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
