import { useCallback } from 'react';
import { useStore } from 'zustand';

const StatusBar = ({ phone }) => {
  const isOffline = useStore(phone.device, state => state.isOffline);
  const notification = useStore(phone.device, state =>
    state.notifications.at(-1),
  );

  return (
    <>
      <span>{isOffline ? 'Offline' : 'Online'}</span>
      {notification && (
        <button
          key={`${notification.id}:${notification.body}`}
          type="button"
          className="notification-banner"
          onClick={() =>
            phone.services.notifier.pressNotification(notification.id)
          }
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      )}
    </>
  );
};

export const PhoneFrame = ({ deviceId, name, phone, isSelected, onReady }) => {
  const watchFrame = useCallback(
    frame => {
      const handleReady = () => onReady(frame.contentWindow.previewPhone);
      frame.addEventListener('phoneready', handleReady);
      return () => frame.removeEventListener('phoneready', handleReady);
    },
    [onReady],
  );

  return (
    <div className="phone" data-selected={isSelected}>
      <div className="status-bar">
        <span>{name}</span>
        {phone ? <StatusBar phone={phone} /> : <span>Starting…</span>}
      </div>
      <iframe
        ref={watchFrame}
        title={name}
        src={`/preview/phone.html?device=${deviceId}`}
      />
    </div>
  );
};
