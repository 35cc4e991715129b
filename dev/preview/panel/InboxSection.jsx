import { useDevRoute } from './devRoutes.js';
import { PanelSection } from './PanelSection.jsx';

export const InboxSection = () => {
  const messages = useDevRoute('/inbox') ?? [];

  return (
    <PanelSection title="Mail and SMS inbox">
      {messages.length === 0 && (
        <p className="hint">Nothing has been sent yet.</p>
      )}
      <ul className="inbox">
        {messages.map(message => (
          <li key={message.id}>
            <details>
              <summary>
                <span>
                  {message.subject ?? 'SMS'}
                  <span className="hint">to {message.to}</span>
                </span>
                {message.code && <code>{message.code}</code>}
              </summary>
              <pre>{message.text}</pre>
            </details>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
};
