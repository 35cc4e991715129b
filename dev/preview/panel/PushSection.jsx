import { NOTIFY_MESSAGES } from '@amikina/rules/notifications';
import { useDevRoute } from './devRoutes.js';
import { PanelSection } from './PanelSection.jsx';

const SHOWN_PUSH_COUNT = 4;

export const PushSection = ({ phone }) => {
  const { pushGateway, tokenVault } = phone.services;
  const pushes = useDevRoute(`/push/${pushGateway.token}`) ?? [];

  const sendTestPush = async () =>
    pushGateway.deliverMessage({
      id: 'test',
      kind: NOTIFY_MESSAGES,
      recipientId: (await tokenVault.readTokens())?.accountId,
      title: 'Test notification',
      body: 'Tap to open the notification settings.',
      link: { screen: 'NotificationSettings' },
    });

  return (
    <PanelSection title="Push">
      {pushes.length === 0 ? (
        <p className="hint">The server has pushed nothing to this phone yet.</p>
      ) : (
        <ul>
          {pushes
            .slice(-SHOWN_PUSH_COUNT)
            .reverse()
            .map(({ message, isDelivered }, index) => (
              <li key={index}>
                <span>
                  <strong>{message.title}</strong> {message.body}
                  {!isDelivered && ' (waiting)'}
                </span>
              </li>
            ))}
        </ul>
      )}
      <button type="button" onClick={sendTestPush}>
        Send a test notification
      </button>
    </PanelSection>
  );
};
