import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { BottomBar } from '../../component/layout/BottomBar';
import { ToolbarItem } from '../../component/ToolbarItem';
import { ProjectsTab } from './ProjectsTab';
import { FavoritesTab, TemplatesTab } from './SectionedTab';

const TABS = [
  { name: 'Projects', icon: 'memory', component: ProjectsTab },
  { name: 'Templates', icon: 'view-grid-outline', component: TemplatesTab },
  { name: 'Favorites', icon: 'star-outline', component: FavoritesTab },
] as const;

const Tab = createBottomTabNavigator();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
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
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
