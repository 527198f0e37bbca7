/** Replaces the native modules that hold state with in-memory ones. */
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    Storage: {
      getAllKeysSync: () => [...values.keys()],
      getItemSync: (key) => values.get(key) ?? null,
      setItemSync: (key, value) => values.set(key, value),
      removeItemSync: (key) => values.delete(key),
    },
  };
});

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

// Jest has no worklet runtimes, so images are encoded on the test's thread.
jest.mock('@/rendering/export/encode-image', () => {
  const { ImageFormat } = jest.requireMock('@shopify/react-native-skia');
  const getFormat = (mimeType) => ImageFormat[mimeType.replace('image/', '').toUpperCase()];
  return { encodeImage: async (image, mimeType) => image.encodeToBase64(getFormat(mimeType)) };
});

// Jest has no layout engine, so lists measure as a phone screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 50 }),
}));
