import {
  NOTIFY_CHEERS,
  NOTIFY_EVENTS,
  NOTIFY_MEETINGS,
  NOTIFY_MESSAGES,
} from '@amikina/rules/notifications';
import { useState } from 'react';
import {
  Banner,
  BarHeader,
  GroupedCard,
  ResourceView,
  ScrollScreen,
  SwitchRow,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { updateNotificationSettings } from '../../../services/notificationsApi';
import { useIsOffline, useServices } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import { PermissionBanner } from '../components/PermissionBanner';
import { useNotificationSettings } from '../store/useNotificationSettings';

const KIND_ROWS = [
  {
    name: NOTIFY_MESSAGES,
    icon: 'chatbubble-ellipses',
    label: 'Messages',
    hint: 'From friends and event chats',
  },
  {
    name: NOTIFY_CHEERS,
    icon: 'wave',
    label: 'Cheers',
    hint: 'New cheers and new friends',
  },
  {
    name: NOTIFY_MEETINGS,
    icon: 'cafe',
    label: 'Meetings',
    hint: 'Suggestions, answers and reminders',
  },
  {
    name: NOTIFY_EVENTS,
    icon: 'calendar',
    label: 'Events',
    hint: 'Invitations, changes and cancellations',
  },
];

/** Shows the new value while it is being saved, and the old one after a failure. */
const SettingSwitch = ({ name, isOn, ...rowProps }) => {
  const session = useSession();
  const save = useAction(async value => {
    await updateNotificationSettings(session.client, { [name]: value });
    const { data, setData } = useNotificationSettings
      .getStore(session)
      .getState();
    setData({ ...data, [name]: value });
  });
  const [pendingValue, setPendingValue] = useState(isOn);

  const handleChange = value => {
    if (!save.isBusy) {
      setPendingValue(value);
      save.run(value);
    }
  };

  return (
    <SwitchRow
      value={save.isBusy ? pendingValue : isOn}
      isDisabled={useIsOffline()}
      onChange={handleChange}
      {...rowProps}
    />
  );
};

export const NotificationSettingsScreen = () => {
  const { pushGateway } = useServices();
  return (
    <ScrollScreen
      tone="well"
      gutter={spacing.lg}
      header={<BarHeader title="Notifications" />}
    >
      <PermissionBanner text="Notifications from Amikina are off on this phone." />
      {!pushGateway && (
        <Banner
          icon="information-circle-outline"
          tone="neutral"
          text="This version of Amikina can remind you of your plans, but can’t alert you to anything new. Open the app to catch up."
        />
      )}
      <ResourceView resource={useNotificationSettings()}>
        {settings => (
          <>
            <GroupedCard title="Notify me about">
              {KIND_ROWS.map(row => (
                <SettingSwitch
                  key={row.name}
                  isOn={settings[row.name]}
                  {...row}
                />
              ))}
            </GroupedCard>
            <GroupedCard title="Privacy">
              <SettingSwitch
                name="previews"
                isOn={settings.previews}
                icon="eye"
                label="Show previews"
                hint="Message text and meeting places can then be read on your lock screen."
              />
            </GroupedCard>
          </>
        )}
      </ResourceView>
    </ScrollScreen>
  );
};
