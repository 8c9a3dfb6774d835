import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParamList } from '../constants/routes';
import { EventListScreen } from '../screens/EventListScreen/EventListScreen';
import { MeScreen } from '../screens/MeScreen/MeScreen';
import { PeopleScreen } from '../screens/PeopleScreen/PeopleScreen';
import { SavedScreen } from '../screens/SavedScreen/SavedScreen';
import { ScanScreen } from '../screens/ScanScreen/ScanScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Events" component={EventListScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
