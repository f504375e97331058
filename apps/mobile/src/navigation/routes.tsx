import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { BlockedMembersScreen } from '../screens/BlockedMembersScreen';
import { ComposeScreen } from '../screens/ComposeScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditPostScreen } from '../screens/EditPostScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MapScreen } from '../screens/MapScreen';
import { MeScreen } from '../screens/MeScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PostDetailScreen } from '../screens/PostDetailScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SavedStoresScreen } from '../screens/SavedStoresScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StoreDetailScreen } from '../screens/StoreDetailScreen';
import { StoreFormScreen } from '../screens/StoreFormScreen';
import { WatchedGoodsScreen } from '../screens/WatchedGoodsScreen';
import { FloatingTabBar } from './FloatingTabBar';

const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <FloatingTabBar {...props} />,
  screens: { Feed: FeedScreen, Map: MapScreen, Search: SearchScreen, Me: MeScreen },
});

// A native modal would cover the sheets and toasts, so a form is a card. Fading in suits reduced motion too.
const formOptions = { animation: 'fade_from_bottom' } as const;

const idPattern = '[0-9a-f-]{36}';

export const rootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  layout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
  screens: {
    Tabs: { screen: tabs, linking: '' },
    PostDetail: { screen: PostDetailScreen, linking: `p/:postId(${idPattern})` },
    StoreDetail: { screen: StoreDetailScreen, linking: `s/:storeId(${idPattern})` },
    Compose: { screen: ComposeScreen, options: formOptions },
    EditPost: { screen: EditPostScreen, options: formOptions },
    StoreForm: { screen: StoreFormScreen, options: formOptions },
    EditProfile: { screen: EditProfileScreen, options: formOptions },
    Profile: ProfileScreen,
    Inbox: InboxScreen,
    SavedStores: SavedStoresScreen,
    WatchedGoods: WatchedGoodsScreen,
    Reports: ReportsScreen,
    Settings: SettingsScreen,
    BlockedMembers: BlockedMembersScreen,
    Licenses: LicensesScreen,
    DeleteAccount: DeleteAccountScreen,
    PhotoViewer: { screen: PhotoViewerScreen, options: { animation: 'fade' } },
  },
});

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
