import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from './types';

/** Each screen's address, so that a browser's reload, back button and bookmarks work. */
export const links: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: {
      SignIn: 'sign-in',
      StartGroup: 'start',
      Home: { screens: { Events: 'events', Calendar: 'calendar', MyStuff: 'my-stuff', More: 'more' } },
      Event: {
        path: 'events/:eventId',
        screens: {
          Plan: 'plan',
          Volunteers: 'volunteers',
          Shopping: 'shopping',
          Budget: 'budget',
          Files: 'files',
        },
      },
      Roster: 'events/:eventId/roster',
      Notifications: 'notifications',
      NotificationSettings: 'notification-settings',
      Members: 'members',
      Directory: 'directory',
    },
  },
};
