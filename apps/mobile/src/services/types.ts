import type { Credential, Provider } from '@degul/api-client';
import type { ComponentType } from 'react';

import type { Coordinate } from '../lib/geo';
import type { MapViewProps } from './mapTypes';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type PositionResult =
  | { status: 'located'; coordinate: Coordinate; accuracyMeters: number }
  | { status: 'denied' | 'unavailable' };

export interface Geolocation {
  /** Asks for a missing permission only if `canPrompt`. A timeout resolves as `unavailable`. */
  getCurrentPosition: (canPrompt: boolean) => Promise<PositionResult>;
  openSettings: () => Promise<void>;
}

export type PickResult = { status: 'picked'; uris: string[] } | { status: 'canceled' | 'denied' };

export interface ImagePicker {
  /** May return more than `maxCount`, which the document picker of older Android versions ignores. */
  pickImages: (maxCount: number) => Promise<PickResult>;
}

/** Images that await upload. They are addressed by name, because an app update moves the directory. */
export interface ImageFiles {
  /** Saves an upright JPEG without metadata and returns its file name. */
  saveResizedCopy: (sourceUri: string, maxEdgePixels: number) => Promise<string>;
  getUri: (fileName: string) => string;
  createUploadForm: (fileName: string) => FormData;
  listFileNames: () => string[];
  removeFile: (fileName: string) => void;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface SignInProviders {
  platformBrand: 'apple' | 'google';
  /** Resolves to null if the user cancels, and rejects if the provider refuses. */
  requestCredential: (provider: Provider, nonce: string) => Promise<Credential | null>;
  /** Makes the provider's SDK forget the account. With `revoke`, it also removes a link that only the device can. */
  endSession: (provider: Provider, mode: 'signOut' | 'revoke') => Promise<void>;
  /** The system's own button for the platform provider, where its brand rules ask for that. */
  PlatformButton?: ComponentType<{ isDark: boolean; onPress: () => void }>;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

/** Everything that an entry point provides: native adapters in production, stand-ins otherwise. */
export interface Services {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  geolocation: Geolocation;
  imagePicker: ImagePicker;
  imageFiles: ImageFiles;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  network: Network;
  signInProviders: SignInProviders;
  crashReporter: CrashReporter;
  /** Opens the share sheet. Cancellation is not an error. */
  shareLink: (title: string, url: string) => Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  openWebSocket: (url: string) => WebSocket;
  hideSplashScreen: () => void;
}
