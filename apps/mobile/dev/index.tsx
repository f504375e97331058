import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { Preview } from './Preview';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A phone has no address bar. The URL is read once, as a deep link, and a reload is a cold start.
history.pushState = history.replaceState = history.go = () => undefined;

const pendingServices = createBrowserServices();

registerRootComponent(() => <Preview pendingServices={pendingServices} />);
