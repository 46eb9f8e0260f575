import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import useLanguage from '../hooks/useLanguage';
import useReminderSchedule from '../hooks/useReminderSchedule';
import { selectIsGuest, selectIsSignedIn } from '../redux/slices/accountSlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { colors } from '../utils/theme';
import { ACCOUNT_ROUTES, ONBOARDING_ROUTES, SIGNED_IN_ROUTES } from './routes';
import useInvitationLinks from './useInvitationLinks';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

function renderScreens(routes) {
  return Object.entries(routes).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

function AppNavigator() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isGuest = useSelector(selectIsGuest);
  const hasConfirmedLanguage = useSelector((state) => selectSettings(state).hasConfirmedLanguage);
  const { direction } = useLanguage();
  const animation = useReducedMotion() ? 'fade' : undefined;
  const navigationRef = useNavigationContainerRef();
  useInvitationLinks(navigationRef);
  useReminderSchedule();

  // The first screen listed is the root of the stack. A change of `navigationKey` closes the
  // group's screens, which ends the sign-in flow when the account changes.
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} direction={direction}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}>
        {isSignedIn && renderScreens(SIGNED_IN_ROUTES)}
        <Stack.Group navigationKey={`${isSignedIn}:${isGuest}`}>
          {renderScreens(isSignedIn || hasConfirmedLanguage ? ACCOUNT_ROUTES : ONBOARDING_ROUTES)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default AppNavigator;
