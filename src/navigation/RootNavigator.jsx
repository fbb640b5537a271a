import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../constants/theme';
import { FarmFormScreen } from '../screens/Farms/FarmFormScreen';
import { FieldEditorScreen } from '../screens/Fields/FieldEditorScreen';
import { ConditionScreen } from '../screens/Guide/ConditionScreen';
import { GuideScreen } from '../screens/Guide/GuideScreen';
import { NoteFormScreen } from '../screens/Notes/NoteFormScreen';
import { ResultScreen } from '../screens/Result/ResultScreen';
import { CameraScreen } from '../screens/Scan/CameraScreen';
import { navigationRef } from './navigationRef';
import { TabNavigator } from './TabNavigator';
import { useSyncAnnouncements } from './useSyncAnnouncements';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  useSyncAnnouncements();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="FarmForm" component={FarmFormScreen} />
        <Stack.Screen
          name="FieldEditor"
          component={FieldEditorScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Camera" component={CameraScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Condition" component={ConditionScreen} />
        <Stack.Screen name="NoteForm" component={NoteFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
