import {
  isUpcomingEvent,
  RECURRENCE_NONE,
  ROLE_HOST,
} from '@amikina/rules/events';
import { useState } from 'react';
import { ConfirmDialog, IconTile, MenuSheet } from '../../../components/common';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { cancelEvent } from '../../../services/eventsApi';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { ReportSheet } from '../../safety/components/ReportSheet';
import { useEventCommand } from '../store/useEventCommand';

const OptionsMenu = ({ items }) => {
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconTile
        icon="ellipsis-horizontal"
        label="Event options"
        tone="well"
        size={MIN_TOUCH_SIZE}
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isVisible={isOpen}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const HostMenu = ({ event }) => {
  const { navigate } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useEventCommand(event.id, cancelEvent, 'Event cancelled');
  const isSeries = event.recurrence !== RECURRENCE_NONE;

  return (
    <>
      <OptionsMenu
        items={[
          {
            label: 'Edit event',
            icon: 'create',
            onPress: () => navigate('EventForm', { eventId: event.id }),
          },
          {
            label: 'Cancel event',
            icon: 'close-circle',
            isDanger: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDanger
        title={isSeries ? 'Cancel the whole series?' : 'Cancel this event?'}
        message="We’ll tell everyone who has joined. This can’t be undone."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep event"
        isBusy={cancel.isBusy}
        onConfirm={cancel.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

const GuestMenu = ({ event }) => {
  const { navigate } = useSession();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <OptionsMenu
        items={[
          {
            label: 'Report event',
            icon: 'flag',
            isDanger: true,
            onPress: () => setIsReporting(true),
          },
        ]}
      />
      <ReportSheet
        isVisible={isReporting}
        targetType="event"
        targetId={event.id}
        member={event.host}
        onClose={() => setIsReporting(false)}
        onBlocked={() => navigate('Events')}
      />
    </>
  );
};

export const EventMenu = ({ event }) => {
  if (event.role === ROLE_HOST) {
    return isUpcomingEvent(event) ? <HostMenu event={event} /> : null;
  }
  return event.hostId ? <GuestMenu event={event} /> : null;
};
