import {
  REPORT_ACTIONED,
  REPORT_DISMISSED,
  REPORT_OPEN,
  REPORT_REASON_LABELS,
} from '@amikina/rules/safety';
import { StyleSheet } from 'react-native';
import {
  Badge,
  BarHeader,
  CachedList,
  Card,
  EmptyState,
  Screen,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';
import { useMyReports } from '../store/safetyLists';

const STATUS_BADGES = {
  [REPORT_OPEN]: { label: 'Waiting for review', icon: 'time', tone: 'notice' },
  [REPORT_ACTIONED]: {
    label: 'Action taken',
    icon: 'checkmark-circle',
    tone: 'good',
  },
  [REPORT_DISMISSED]: {
    label: 'Reviewed, no action taken',
    icon: 'eye',
    tone: 'neutral',
  },
};

const TARGET_LABELS = {
  user: 'Profile',
  message: 'Message',
  event: 'Event',
  post: 'Post',
};

const ReportCard = ({ report }) => (
  <Card accessible style={styles.card}>
    <Text weight="bold">
      {[TARGET_LABELS[report.targetType], report.targetName]
        .filter(Boolean)
        .join(' · ')}
    </Text>
    <Text
      variant="small"
      color="inkSoft"
    >{`${REPORT_REASON_LABELS[report.reason]} · ${formatDate(report.createdAt)}`}</Text>
    <Badge {...STATUS_BADGES[report.status]} style={styles.status} />
  </Card>
);

export const MyReportsScreen = () => (
  <Screen tone="well" header={<BarHeader title="My reports" />}>
    <CachedList
      list={useMyReports()}
      gutter={spacing.lg}
      renderItem={({ item }) => <ReportCard report={item} />}
      empty={
        <EmptyState
          icon="flag"
          title="You haven’t reported anything"
          hint="If a profile, message, event or post breaks the rules, report it and follow it here."
        />
      }
    />
  </Screen>
);

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
  status: { marginTop: spacing.md },
});
