import { useCallback, useState } from 'react';
import { DeviceSection } from './DeviceSection.jsx';
import { InboxSection } from './InboxSection.jsx';
import { PhoneFrame } from './PhoneFrame.jsx';
import { PurchasesSection } from './PurchasesSection.jsx';
import { PushSection } from './PushSection.jsx';
import { SignInSection } from './SignInSection.jsx';

const PHONE_NAMES = { 'phone-1': 'Phone 1', 'phone-2': 'Phone 2' };

export const PreviewPage = () => {
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const [selectedId, setSelectedId] = useState('phone-1');
  const [phonesById, setPhonesById] = useState({});
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const deviceIds = hasSecondPhone ? ['phone-1', 'phone-2'] : ['phone-1'];
  const phone = phonesById[selectedId];

  const handlePhoneReady = useCallback(
    readyPhone =>
      setPhonesById(phones => ({
        ...phones,
        [readyPhone.deviceId]: readyPhone,
      })),
    [],
  );

  const handleSecondPhoneChange = ({ target }) => {
    setHasSecondPhone(target.checked);
    setSelectedId(target.checked ? 'phone-2' : 'phone-1');
    setPhonesById(phones => ({ 'phone-1': phones['phone-1'] }));
  };

  return (
    <>
      <main className="stage">
        {deviceIds.map(deviceId => (
          <PhoneFrame
            key={deviceId}
            deviceId={deviceId}
            name={PHONE_NAMES[deviceId]}
            phone={phonesById[deviceId]}
            isSelected={deviceId === selectedId}
            onReady={handlePhoneReady}
          />
        ))}
      </main>
      <button
        type="button"
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        {isPanelOpen ? 'App' : 'Panel'}
      </button>
      <aside className="panel" data-open={isPanelOpen}>
        <header className="panel-section">
          <h1>Amikina preview</h1>
          <div className="row">
            <label>
              <input
                type="checkbox"
                checked={hasSecondPhone}
                onChange={handleSecondPhoneChange}
              />
              Second phone
            </label>
            {hasSecondPhone && (
              <label>
                Control
                <select
                  value={selectedId}
                  onChange={({ target }) => setSelectedId(target.value)}
                >
                  {deviceIds.map(deviceId => (
                    <option key={deviceId} value={deviceId}>
                      {PHONE_NAMES[deviceId]}
                    </option>
                  ))}
                </select>
              </label>
            )}
          </div>
        </header>
        <SignInSection phone={phone} onSignedIn={() => setIsPanelOpen(false)} />
        <InboxSection />
        {phone && (
          <div key={selectedId}>
            <DeviceSection phone={phone} />
            <PurchasesSection phone={phone} />
            <PushSection phone={phone} />
          </div>
        )}
      </aside>
    </>
  );
};
