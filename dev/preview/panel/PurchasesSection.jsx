import { findProductBySku } from '@amikina/rules/purchases';
import { PRODUCT_DETAILS } from '../../../app/src/features/shop/catalogue.js';
import { devRoutes, useDevRoute } from './devRoutes.js';
import { PanelSection } from './PanelSection.jsx';

const OUTCOME_LABELS = {
  bought: 'Succeeds',
  pending: 'Waits for payment',
  cancelled: 'Is cancelled',
  failed: 'Fails',
};

const PurchaseRow = ({ purchase }) => {
  const { name } = PRODUCT_DETAILS[findProductBySku(purchase.sku)];
  const isPending = purchase.state === 'pending';
  const postAction = action =>
    devRoutes.post(
      `/store/purchases/${purchase.storeTransactionId}/${action}`,
      {},
    );

  return (
    <div className="row">
      {isPending && (
        <button onClick={() => postAction('payment')}>Pay for {name}</button>
      )}
      <button onClick={() => postAction('refund')}>
        {isPending ? 'Cancel' : 'Refund'} {name}
      </button>
    </div>
  );
};

export const PurchasesSection = ({ phone }) => {
  const devicePath = `/store/devices/${encodeURIComponent(phone.deviceId)}`;
  const account = useDevRoute(devicePath);
  const updateSettings = changes => devRoutes.patch(devicePath, changes);

  if (!account) {
    return null;
  }
  // The inputs are uncontrolled between polls, and remount when the server's value changes.
  return (
    <PanelSection title="Store">
      <label>
        Next purchase
        <select
          key={`${devicePath}:${account.nextOutcome}`}
          defaultValue={account.nextOutcome}
          onChange={event =>
            updateSettings({ nextOutcome: event.target.value })
          }
        >
          {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
            <option key={outcome} value={outcome}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Store is reachable
        <input
          key={`${devicePath}:${account.isReachable}`}
          type="checkbox"
          defaultChecked={account.isReachable}
          onChange={event =>
            updateSettings({ isReachable: event.target.checked })
          }
        />
      </label>
      {account.purchases.map(purchase => (
        <PurchaseRow key={purchase.storeTransactionId} purchase={purchase} />
      ))}
      <p className="hint">
        Each phone has its own store account, which survives a reinstall.
      </p>
    </PanelSection>
  );
};
