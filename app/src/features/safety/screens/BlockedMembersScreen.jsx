import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  BarHeader,
  Button,
  CachedList,
  Card,
  ConfirmDialog,
  EmptyState,
  Screen,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { unblockMember } from '../../../services/safetyApi';
import { useSession } from '../../../store/sessionContext';
import { formatDate } from '../../../utils/dates';
import { useAction } from '../../../utils/useAction';
import { ReportSheet } from '../components/ReportSheet';
import { useBlockedMembers } from '../store/safetyLists';

const BlockedMemberCard = ({ member, onReport, onUnblock }) => (
  <Card style={styles.card}>
    <View style={styles.row}>
      <Avatar photo={member.photo} name={member.firstName} size={48} />
      <View style={styles.fill}>
        <Text weight="bold">{member.firstName}</Text>
        <Text
          variant="small"
          color="inkFaint"
        >{`Blocked on ${formatDate(member.createdAt)}`}</Text>
      </View>
    </View>
    <View style={styles.row}>
      <Button
        isCompact
        tone="outline"
        label="Report"
        accessibilityLabel={`Report ${member.firstName}`}
        onPress={() => onReport(member)}
        style={styles.fill}
      />
      <Button
        isCompact
        tone="secondary"
        label="Unblock"
        accessibilityLabel={`Unblock ${member.firstName}`}
        onPress={() => onUnblock(member)}
        style={styles.fill}
      />
    </View>
  </Card>
);

export const BlockedMembersScreen = () => {
  const { client, showToast } = useSession();
  const list = useBlockedMembers();
  const [memberToReport, setMemberToReport] = useState(null);
  const [memberToUnblock, setMemberToUnblock] = useState(null);

  const unblock = useAction(async () => {
    const { id, firstName } = memberToUnblock;
    await unblockMember(client, id);
    list.updateItems(members => members.filter(member => member.id !== id));
    setMemberToUnblock(null);
    showToast(`${firstName} is unblocked`);
  });

  return (
    <Screen tone="well" header={<BarHeader title="Blocked members" />}>
      <CachedList
        list={list}
        gutter={spacing.lg}
        renderItem={({ item }) => (
          <BlockedMemberCard
            member={item}
            onReport={setMemberToReport}
            onUnblock={setMemberToUnblock}
          />
        )}
        empty={
          <EmptyState
            icon="ban"
            title="You haven’t blocked anyone"
            hint="You can block a member from her profile or from your chat with her."
          />
        }
      />
      <ConfirmDialog
        isVisible={memberToUnblock !== null}
        title={`Unblock ${memberToUnblock?.firstName}?`}
        message="You’ll be able to see each other on Amikina again."
        confirmLabel="Unblock"
        isBusy={unblock.isBusy}
        onConfirm={unblock.run}
        onCancel={() => setMemberToUnblock(null)}
      />
      <ReportSheet
        isVisible={memberToReport !== null}
        targetType="user"
        targetId={memberToReport?.id}
        onClose={() => setMemberToReport(null)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
