import { Badge } from '../../../components/common';
import { formatDate } from '../../../utils/dates';
import {
  OFFER_AWAITING_PAYMENT,
  OFFER_CONFIRMING,
  OFFER_INCLUDED,
  OFFER_OWNED,
} from '../offers';

const BADGES = {
  [OFFER_INCLUDED]: {
    tone: 'blush',
    icon: 'sparkles',
    label: 'Included in Premium',
  },
  [OFFER_CONFIRMING]: { tone: 'notice', icon: 'sync', label: 'Confirming' },
  [OFFER_AWAITING_PAYMENT]: {
    tone: 'notice',
    icon: 'time-outline',
    label: 'Waiting for payment',
  },
};

export const OfferStatus = ({ offer }) =>
  offer.status === OFFER_OWNED ? (
    <Badge
      tone="good"
      icon="checkmark-circle"
      label={`Yours since ${formatDate(offer.purchasedAt)}`}
    />
  ) : (
    <Badge {...BADGES[offer.status]} />
  );
