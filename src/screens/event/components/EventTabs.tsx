import type { PlannedEvent } from '@bunting/core';
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { RestsOutOfView } from '../../../navigation/RestsOutOfView';
import type { EventTabParams } from '../../../navigation/types';
import { BudgetTab } from '../tabs/budget/BudgetTab';
import { FilesTab } from '../tabs/files/FilesTab';
import { PlanTab } from '../tabs/plan/PlanTab';
import { ShoppingTab } from '../tabs/shopping/ShoppingTab';
import { VolunteersTab } from '../tabs/volunteers/VolunteersTab';
import { SegmentBar } from './SegmentBar';

const Tabs = createMaterialTopTabNavigator<EventTabParams>();

interface EventTabsProps {
  event: PlannedEvent;
}

export function EventTabs({ event }: EventTabsProps): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <SegmentBar {...props} />}
      screenLayout={({ children }) => <RestsOutOfView>{children}</RestsOutOfView>}
      backBehavior="none"
      // A sideways swipe completes a task, so it can't also turn the page.
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false, title: event.title }}
    >
      <Tabs.Screen name="Plan">{(props) => <PlanTab {...props} event={event} />}</Tabs.Screen>
      <Tabs.Screen name="Volunteers">{(props) => <VolunteersTab {...props} event={event} />}</Tabs.Screen>
      <Tabs.Screen name="Shopping">{(props) => <ShoppingTab {...props} event={event} />}</Tabs.Screen>
      <Tabs.Screen name="Budget">{(props) => <BudgetTab {...props} event={event} />}</Tabs.Screen>
      <Tabs.Screen name="Files">{(props) => <FilesTab {...props} event={event} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}
