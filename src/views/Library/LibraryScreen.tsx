import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useKeyboardHeight } from '../../component/keyboard/KeyboardProvider';
import { BottomBar } from '../../component/layout/BottomBar';
import { BottomInsetProvider } from '../../component/layout/BottomInsetProvider';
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
  // A screen pads itself by the whole keyboard height, so it must reach the bottom of the window.
  if (useKeyboardHeight() > 0) return null;
  return (
    <BottomBar variant="toolbar" role="tablist">
      {TABS.map(({ name, icon }, index) => (
        <ToolbarItem
          key={name}
          icon={icon}
          label={name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </BottomBar>
  );
}

export function LibraryScreen(): ReactNode {
  useDraftOffer();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <BottomInsetProvider bottom={0}>{children}</BottomInsetProvider>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
