import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CookScreen } from './cook/CookScreen';
import { GoalsScreen } from './goals/GoalsScreen';
import { GroupScreen } from './group/GroupScreen';
import { HomeScreen } from './home/HomeScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Goals" component={GoalsScreen} />
      <Tab.Screen name="Cook" component={CookScreen} />
      <Tab.Screen name="Group" component={GroupScreen} />
    </Tab.Navigator>
  );
}
