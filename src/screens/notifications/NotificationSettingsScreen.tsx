import { DUE_NOTICE_TIME, formatTime, type NotificationSettings } from '@bunting/core';
import type { ReactNode } from 'react';
import {
  attempt,
  BackHeader,
  Card,
  Divider,
  Loaded,
  Screen,
  ScrollPage,
  SectionHeading,
  Stack,
  SwitchRow,
} from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useNotificationSettings, useSwitchSetting } from '../../services/notifications.service';
import { BlockedBannersNotice } from './BlockedBannersNotice';

type Setting = keyof NotificationSettings;

const WORDS: Record<Setting, { label: string; detail: string }> = {
  assigned: { label: 'Assignments', detail: 'When you are given a task or something to buy.' },
  due: {
    label: 'Due dates',
    detail: `At ${formatTime(DUE_NOTICE_TIME)} on the day that a task of yours is due.`,
  },
  eventChanged: { label: 'Event changes', detail: "When an event's date, time or location changes." },
  email: {
    label: 'Send by email',
    detail: "Bunting can't alert you while it is closed, so it emails you what you miss.",
  },
};

function Switches({ settings }: { settings: NotificationSettings }): ReactNode {
  const switchSetting = useSwitchSetting();
  const switchFor = (setting: Setting): ReactNode => (
    <SwitchRow
      {...WORDS[setting]}
      value={settings[setting]}
      onChange={(isOn) => attempt(() => switchSetting({ setting, isOn }))}
    />
  );
  return (
    <>
      <Stack>
        <SectionHeading title="Tell me about" />
        <Card>
          {switchFor('assigned')}
          <Divider />
          {switchFor('due')}
          <Divider />
          {switchFor('eventChanged')}
        </Card>
      </Stack>
      <Stack>
        <SectionHeading title="When the app is closed" />
        <Card>{switchFor('email')}</Card>
      </Stack>
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { org } = useBoard();
  const query = useNotificationSettings();
  return (
    <Screen>
      <BackHeader title="Notification settings" caption={org.name} />
      <Loaded queries={[query]}>
        {(settings) => (
          <ScrollPage refreshes={[query]}>
            <BlockedBannersNotice />
            <Switches settings={settings} />
          </ScrollPage>
        )}
      </Loaded>
    </Screen>
  );
}
