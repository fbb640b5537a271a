import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FarmDetailScreen } from '../screens/Farms/FarmDetailScreen';
import { FarmsScreen } from '../screens/Farms/FarmsScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { NotesScreen } from '../screens/Notes/NotesScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const FarmsStack = createNativeStackNavigator();

function FarmsNavigator() {
  return (
    <FarmsStack.Navigator screenOptions={{ headerShown: false }}>
      <FarmsStack.Screen name="FarmList" component={FarmsScreen} />
      <FarmsStack.Screen
        name="FarmDetail"
        component={FarmDetailScreen}
        // From iOS 26 a swipe anywhere goes back, which competes with a pan of the map.
        options={{ fullScreenGestureEnabled: false }}
      />
    </FarmsStack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Farms" component={FarmsNavigator} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
