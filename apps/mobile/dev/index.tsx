import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { Preview } from './Preview';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const pendingServices = createBrowserServices();

registerRootComponent(() => <Preview pendingServices={pendingServices} />);
