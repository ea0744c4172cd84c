import type { PlannedEvent } from '@bunting/core';
import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type HomeTabParams = {
  Events: undefined;
  Calendar: undefined;
  MyStuff: undefined;
  More: undefined;
};

export type EventTabParams = {
  Plan: { taskId?: string } | undefined;
  Volunteers: { areaId?: string } | undefined;
  Shopping: undefined;
  Budget: undefined;
  Files: undefined;
};

export type StackParams = {
  SignIn: { email?: string } | undefined;
  StartGroup: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Event: { eventId: string } & NavigatorScreenParams<EventTabParams>;
  Roster: { eventId: string };
  Notifications: { orgId?: string } | undefined;
  NotificationSettings: undefined;
  Members: undefined;
  Directory: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export type EventTabProps<Name extends keyof EventTabParams> = MaterialTopTabScreenProps<
  EventTabParams,
  Name
> & { event: PlannedEvent };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
