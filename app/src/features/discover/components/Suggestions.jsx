import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  CachedList,
  EmptyState,
  IconDisc,
  Text,
  Touchable,
} from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useCheerStore } from '../../cheers/store/cheerStore';
import { useCheerGate } from '../../cheers/store/useCheerGate';
import {
  describeMember,
  formatDistance,
  listSharedInterests,
} from '../memberText';
import { useDeckStore } from '../store/deckStore';
import { openCardProfile, useSuggestions } from '../store/discoverQueries';
import { NameAndAge } from './NameAndAge';

// A cheered row stays in place, so that a second tap cannot land on the next woman.
const SuggestionRow = ({ member, guardCheer }) => {
  const session = useSession();
  const isOffline = useIsOffline();
  const sendCheer = useCheerStore(state => state.sendCheer);
  const isCheered = useCheerStore(state =>
    state.cheeredIds.includes(member.id),
  );

  return (
    <View style={styles.row}>
      <Touchable
        label={describeMember(member)}
        onPress={() => openCardProfile(session, member)}
        style={styles.member}
      >
        <Avatar
          isSquare
          photo={member.photos[0]}
          name={member.firstName}
          size={68}
        />
        <View style={styles.texts}>
          <NameAndAge member={member} weight="bold" />
          <Text variant="caption" color="inkFaint" numberOfLines={2}>
            {`${member.city.name} · ${formatDistance(member.distanceKm)}`}
          </Text>
          <View style={styles.interests}>
            {listSharedInterests(member).map(({ key, label }) => (
              <Badge key={key} label={label} />
            ))}
          </View>
        </View>
      </Touchable>
      {isCheered ? (
        <View
          accessible
          role="img"
          aria-label={`Cheer sent to ${member.firstName}`}
        >
          <IconDisc
            icon="checkmark"
            tone="blush"
            color="good"
            size={48}
            style={styles.cheered}
          />
        </View>
      ) : (
        <IconDisc
          icon="wave"
          tone="blush"
          size={48}
          label={`Cheer ${member.firstName}`}
          isDisabled={isOffline}
          onPress={() => guardCheer(() => sendCheer(member.id))}
        />
      )}
    </View>
  );
};

const NoSuggestions = ({ hasInterests }) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="sparkles"
      title={hasInterests ? 'No suggestions just now' : 'What do you enjoy?'}
      hint={
        hasInterests
          ? 'Nobody new here shares your interests yet. Change them, or try another city.'
          : 'Add a few interests and we’ll suggest women who share them.'
      }
      action={{
        label: hasInterests ? 'Edit interests' : 'Add interests',
        onPress: () => navigation.navigate('EditMe'),
      }}
    />
  );
};

export const Suggestions = () => {
  const search = useDeckStore(state => state.search);
  const list = useSuggestions(search);
  const skippedIds = useDeckStore(state => state.skippedIds);
  const { allowanceText, guardCheer } = useCheerGate();
  const items = list.items.filter(member => !skippedIds.includes(member.id));

  return (
    <CachedList
      list={{ ...list, items }}
      gutter={spacing.lg}
      renderItem={({ item }) => (
        <SuggestionRow member={item} guardCheer={guardCheer} />
      )}
      ListHeaderComponent={
        items.length > 0 ? (
          <View style={styles.header}>
            <Text isHeading variant="overline" color="inkFaint">
              Interests you share
            </Text>
            <Text variant="caption" color="inkFaint">
              {allowanceText}
            </Text>
          </View>
        ) : null
      }
      empty={<NoSuggestions hasInterests={search.interests.length > 0} />}
    />
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  interests: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: 2,
  },
  cheered: { backgroundColor: palette.goodSoft },
});
