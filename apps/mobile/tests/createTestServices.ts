import { apiUrl } from './fakeApi';
import { FakeMapView } from './FakeMapView';
import { createFakeSocket } from './fakeSocket';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createNetwork(isOnline) {
  let listener;
  return {
    subscribe(newListener) {
      listener = newListener;
      listener(isOnline);
      return () => undefined;
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      listener(isOnline);
    },
  };
}

function createImageFiles() {
  const fileNames = new Set();
  return {
    saveResizedCopy: jest.fn(async (sourceUri) => {
      fileNames.add(sourceUri);
      return sourceUri;
    }),
    getUri: (fileName) => `file:///${fileName}`,
    createUploadForm: (fileName) => ({ fileName }),
    listFileNames: () => [...fileNames],
    removeFile: (fileName) => fileNames.delete(fileName),
  };
}

export function createTestServices({ isOnline = true } = {}) {
  return {
    apiUrl,
    MapView: FakeMapView,
    geolocation: {
      getCurrentPosition: jest.fn(async () => ({
        status: 'located',
        coordinate: { lat: 37.55, lng: 126.92 },
        accuracyMeters: 20,
      })),
      openSettings: jest.fn(),
    },
    imagePicker: { pickImages: jest.fn(async () => ({ status: 'picked', uris: ['photo.jpg'] })) },
    imageFiles: createImageFiles(),
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    network: createNetwork(isOnline),
    signInProviders: {
      platformBrand: 'apple',
      endSession: jest.fn(async () => undefined),
      requestCredential: jest.fn(async () => ({ token: 'provider-token' })),
    },
    crashReporter: { reportError: jest.fn() },
    shareLink: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    copyText: jest.fn(async () => undefined),
    openWebSocket: jest.fn(createFakeSocket),
    hideSplashScreen: jest.fn(),
  };
}
