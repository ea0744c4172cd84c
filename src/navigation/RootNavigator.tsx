import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Fragment, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { OverlayHost } from '../components';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StartGroupScreen } from '../screens/auth/StartGroupScreen';
import { DirectoryScreen } from '../screens/directory/DirectoryScreen';
import { EventScreen } from '../screens/event/EventScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { useSession } from '../stores/session.store';
import { BoardGate } from './BoardGate';
import { onBoardOfEvent } from './follow-board';
import { heldLink, linksBeforeSignIn, releaseHeldLink } from './held-link';
import { HomeTabs } from './HomeTabs';
import { links } from './links';
import { RestsOutOfView } from './RestsOutOfView';
import { navigationTheme } from './theme';
import type { StackParams } from './types';

const Stack = createStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const isSignedIn = useSession((session) => session.token !== null);
  const Gate = isSignedIn ? BoardGate : Fragment;

  return (
    <NavigationContainer
      theme={navigationTheme}
      {...(isSignedIn
        ? { linking: links, initialState: heldLink(), onReady: releaseHeldLink }
        : { linking: linksBeforeSignIn })}
      documentTitle={{
        formatter: (options, route) => [options?.title ?? route?.name, 'Bunting'].filter(Boolean).join(' · '),
      }}
    >
      <Gate>
        <OverlayHost>
          <Stack.Navigator
            screenLayout={({ children }) => <RestsOutOfView>{children}</RestsOutOfView>}
            screenOptions={{
              headerShown: false,
              cardStyle: styles.card,
              // In a browser a detached screen has no size. Its list then takes every row to fit, and draws them all.
              detachPreviousScreen: Platform.OS !== 'web',
            }}
          >
            {isSignedIn ? (
              <>
                <Stack.Screen name="Home" component={HomeTabs} />
                <Stack.Screen
                  name="Event"
                  component={EventScreen}
                  layout={onBoardOfEvent}
                  getId={({ params }) => params.eventId}
                />
                <Stack.Screen name="Roster" component={RosterScreen} layout={onBoardOfEvent} />
                <Stack.Screen name="Notifications" component={NotificationsScreen} />
                <Stack.Screen
                  name="NotificationSettings"
                  component={NotificationSettingsScreen}
                  options={{ title: 'Notification settings' }}
                />
                <Stack.Screen name="Members" component={MembersScreen} />
                <Stack.Screen name="Directory" component={DirectoryScreen} />
              </>
            ) : (
              <>
                <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
                <Stack.Screen
                  name="StartGroup"
                  component={StartGroupScreen}
                  options={{ title: 'Start a new group' }}
                />
              </>
            )}
          </Stack.Navigator>
        </OverlayHost>
      </Gate>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // In a browser this makes a screen's list scroll, and not the whole page.
  card: { flex: 1 },
});
