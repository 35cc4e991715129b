import {
  STATUS_ACTIVE,
  STATUS_DELETED,
  STATUS_PENDING,
  STATUS_SUSPENDED,
} from '@amikina/rules/profile';

const STATUS_BADGES = {
  [STATUS_PENDING]: { tone: 'notice', label: 'Not verified' },
  [STATUS_ACTIVE]: { tone: 'good', label: 'Verified' },
  [STATUS_SUSPENDED]: { tone: 'danger', label: 'Suspended' },
  [STATUS_DELETED]: { tone: 'neutral', label: 'Account deleted' },
};

export const Badge = ({ tone, label }) => (
  <span className={`badge badge-${tone}`}>{label}</span>
);

export const StatusBadge = ({ status }) => <Badge {...STATUS_BADGES[status]} />;
