import { useEffect } from 'react';
import { useIsForeground, useRuntime } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { dismissSeenNotifications } from '../store/pushDisplay';

/** Clears a notification when she reaches its screen without pressing it. */
export const NotificationDismisser = () => {
  const session = useSession();
  const { containerRef } = useRuntime().navigator;
  const isForeground = useIsForeground();

  useEffect(() => {
    dismissSeenNotifications(session);
    return containerRef.addListener('state', () =>
      dismissSeenNotifications(session),
    );
  }, [session, containerRef, isForeground]);

  return null;
};
