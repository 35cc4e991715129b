import { isUpcomingEvent } from '@amikina/rules/events';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Icon,
  Section,
  Text,
  Touchable,
  VerificationBanner,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useIsVerified } from '../../../store/meStore';
import { useSession } from '../../../store/sessionContext';

/** Opens the member's profile, unless she is the viewer or was deleted. */
const MemberLink = ({ member, label, trailing, style, children }) => {
  const { accountId, navigate } = useSession();
  if (!member.id || member.id === accountId) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Touchable
      label={label}
      onPress={() => navigate('MemberDetail', { memberId: member.id })}
      style={style}
    >
      {children}
      {trailing}
    </Touchable>
  );
};

export const HostRow = ({ host }) => (
  <MemberLink
    member={host}
    label={`Hosted by ${host.firstName}`}
    trailing={<Icon name="chevron-forward" size={18} color="inkFaint" />}
    style={styles.host}
  >
    <Avatar photo={host.photo} name={host.id && host.firstName} size={44} />
    <Text weight="bold" style={styles.hostName}>
      {`Hosted by ${host.firstName}`}
    </Text>
  </MemberLink>
);

export const Participants = ({ event }) => {
  const { participants } = event;
  const isVerified = useIsVerified();
  if (isVerified && !participants) {
    return null;
  }
  return (
    <Section
      icon="people"
      title={isUpcomingEvent(event) ? 'Who’s going' : 'Who joined'}
    >
      <VerificationBanner text="The guest list opens once you’re verified." />
      <View style={styles.grid}>
        {participants?.map(member => (
          <MemberLink
            key={member.id}
            member={member}
            label={member.firstName}
            style={styles.participant}
          >
            <Avatar photo={member.photo} name={member.firstName} />
            <Text variant="caption" color="inkSoft" numberOfLines={1}>
              {member.firstName}
            </Text>
          </MemberLink>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  host: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hostName: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  participant: { width: 60, alignItems: 'center', gap: spacing.xs },
});
