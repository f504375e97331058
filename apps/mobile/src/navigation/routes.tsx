import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { ComposeScreen } from '../screens/ComposeScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { MapScreen } from '../screens/MapScreen';
import { MeScreen } from '../screens/MeScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { StoreDetailScreen } from '../screens/StoreDetailScreen';
import { FloatingTabBar } from './FloatingTabBar';

const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <FloatingTabBar {...props} />,
  screens: { Feed: FeedScreen, Map: MapScreen, Search: SearchScreen, Me: MeScreen },
});

// A native modal would cover the sheets and toasts, so a form is a card that slides up.
const formOptions = { animation: 'slide_from_bottom' } as const;

export const rootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  layout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
  screens: {
    Tabs: tabs,
    Compose: { screen: ComposeScreen, options: formOptions },
    StoreDetail: StoreDetailScreen,
    PhotoViewer: { screen: PhotoViewerScreen, options: { animation: 'fade' } },
  },
});

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
