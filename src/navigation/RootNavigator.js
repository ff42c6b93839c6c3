import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '@constants/routes';
import {COLORS} from '@constants/theme';
import CameraScreen from '@screens/Camera/CameraScreen';
import JobDetailScreen from '@screens/JobDetail/JobDetailScreen';
import JobListScreen from '@screens/JobList/JobListScreen';
import PhotoViewScreen from '@screens/PhotoView/PhotoViewScreen';
import SettingsScreen from '@screens/Settings/SettingsScreen';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: COLORS.background},
};

// A full-width back gesture would take the swipes between photos and on job rows.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

export default function RootNavigator() {
  return (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.camera} component={CameraScreen} />
        <Stack.Screen name={ROUTES.jobList} component={JobListScreen} />
        <Stack.Screen name={ROUTES.jobDetail} component={JobDetailScreen} />
        <Stack.Screen name={ROUTES.photoView} component={PhotoViewScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
