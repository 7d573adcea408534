import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-root-toast', () => ({ show: jest.fn() }));
jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => false),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual<Crypto>('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'id' }] }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(() => Promise.resolve({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: (key: string) => Promise.resolve(items.get(key) ?? null),
    setItemAsync: (key: string, value: string) => Promise.resolve(void items.set(key, value)),
    deleteItemAsync: (key: string) => Promise.resolve(void items.delete(key)),
  };
});
// Navigation is the browser tests' business. Here a screen stands alone, and `router` records where it would go.
jest.mock('expo-router', () => ({
  router: {
    push: jest.fn(),
    replace: jest.fn(),
    navigate: jest.fn(),
    dismissTo: jest.fn(),
    setParams: jest.fn(),
    back: jest.fn(),
    canGoBack: () => true,
    canDismiss: () => false,
  },
  useLocalSearchParams: jest.fn(() => ({})),
  usePathname: jest.fn(() => '/'),
  useIsFocused: () => true,
  useFocusEffect: (effect: () => void) =>
    jest.requireActual<typeof import('react')>('react').useEffect(effect, [effect]),
  useNavigation: () => ({ dispatch: jest.fn() }),
  Redirect: () => null,
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
// Jest cannot run `import()`, which is how a photo loads its zoom.
jest.mock('@/components/ui/LazyZoomable', () => ({
  LazyZoomable: ({ children }: { children: unknown }) => children,
}));
