import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/common';
import { spacing } from '../../../constants/theme';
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
      style={styles.badge}
    />
  ) : (
    <Badge {...BADGES[offer.status]} style={styles.badge} />
  );

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
