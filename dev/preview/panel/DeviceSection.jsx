import { useStore } from 'zustand';
import { PanelSection } from './PanelSection.jsx';

const PERMISSION_LABELS = {
  gallery: 'Photos',
  camera: 'Camera',
  notifications: 'Notifications',
};

const SYSTEM_CALL_LABELS = {
  shareText: 'Shared',
  copyText: 'Copied',
  openUrl: 'Opened',
  openSettings: 'Opened the phone’s settings',
};

export const DeviceSection = ({ phone }) => {
  const state = useStore(phone.device);
  const systemCall = state.systemCalls.at(-1);

  const handleReinstall = () => {
    state.reinstallApp();
    phone.restartApp();
  };

  return (
    <PanelSection title="Device">
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={state.isOffline}
            onChange={({ target }) =>
              phone.device.setState({ isOffline: target.checked })
            }
          />
          Offline
        </label>
        <button type="button" onClick={phone.restartApp}>
          Restart app
        </button>
        <button type="button" onClick={handleReinstall}>
          Reinstall app
        </button>
      </div>
      <div className="row" role="group" aria-label="Permissions">
        <span className="hint">Allow</span>
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={state.permissions[name]}
              onChange={({ target }) =>
                state.setPermission(name, target.checked)
              }
            />
            {label}
          </label>
        ))}
      </div>
      <ul>
        {state.notifications.map(({ id, title, body }) => (
          <li key={id}>
            <button
              type="button"
              onClick={() => phone.services.notifier.pressNotification(id)}
            >
              <strong>{title}</strong> {body}
            </button>
          </li>
        ))}
        {state.scheduledNotifications.map(({ id, title, at }) => (
          <li key={id} className="hint">
            Scheduled for {new Date(at).toLocaleString()}: {title}
          </li>
        ))}
      </ul>
      {systemCall && (
        <pre>
          <strong>{SYSTEM_CALL_LABELS[systemCall.name]}</strong>{' '}
          {systemCall.value}
        </pre>
      )}
    </PanelSection>
  );
};
