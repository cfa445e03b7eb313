import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../component/keyboard/KeyboardProvider';
import { BottomBar } from '../../component/layout/BottomBar';
import { InsetProvider } from '../../component/layout/InsetProvider';
import { useIsWindowShort } from '../../component/layout/useIsWindowShort';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { ToolbarItem } from '../../component/ToolbarItem';
import { ProjectsTab } from './ProjectsTab';
import { FavoritesTab, TemplatesTab } from './SectionedTab';
import { useDraftOffer } from './useDraftOffer';

const TABS = [
  { name: 'Projects', icon: 'memory', component: ProjectsTab },
  { name: 'Templates', icon: 'view-grid-outline', component: TemplatesTab },
  { name: 'Favorites', icon: 'star-outline', component: FavoritesTab },
] as const;

const Tab = createBottomTabNavigator();

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWindowShort = useIsWindowShort();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const items = TABS.map(({ name, icon }, index) => (
    <ToolbarItem
      key={name}
      icon={icon}
      label={name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(name)}
    />
  ));

  if (isWindowShort) {
    return (
      <View style={[styles.rail, { paddingLeft: insets.left }]}>
        <View role="tablist" style={styles.railItems}>
          {items}
        </View>
      </View>
    );
  }
  // A screen pads itself by the whole keyboard height, so it must reach the bottom of the window.
  if (isKeyboardOpen) return null;
  return (
    <BottomBar variant="toolbar" role="tablist">
      {items}
    </BottomBar>
  );
}

export function LibraryScreen(): ReactNode {
  useDraftOffer();
  const tabBarPosition = useIsWindowShort() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <InsetProvider {...{ [tabBarPosition]: 0 }}>{children}</InsetProvider>}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  railItems: { width: 76, height: 204 },
}));
