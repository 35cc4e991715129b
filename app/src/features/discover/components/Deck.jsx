import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  ErrorState,
  LoadingState,
  prefetchPhotos,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useCheerGate } from '../../cheers/store/useCheerGate';
import { describeMember } from '../memberText';
import {
  DIRECTION_CHEER,
  DIRECTION_SKIP,
  useDeckStore,
} from '../store/deckStore';
import { openCardProfile } from '../store/discoverQueries';
import { DecisionButtons } from './DecisionButtons';
import { DraggableCard } from './DraggableCard';
import { EmptyDeck } from './EmptyDeck';

const COMPACT_WINDOW_HEIGHT = 700;
const MIN_CARD_HEIGHT = 190;
const MOUNTED_CARD_COUNT = 2;
const PREFETCHED_CARD_COUNT = 6;
const OFFLINE_SKIP_MESSAGE = 'You can carry on once you’re back online.';

const getDirection = (movement, member) =>
  movement?.member === member ? movement.direction : 0;

const PhotoPrefetch = ({ photos }) => {
  useEffect(() => {
    prefetchPhotos(photos.slice(0, 1));
  }, [photos]);
  return null;
};

const DeckPlaceholder = ({ deck }) => {
  if (!deck.hasMore) {
    return <EmptyDeck />;
  }
  return deck.error ? (
    <ErrorState error={deck.error} onRetry={deck.refresh} />
  ) : (
    <LoadingState />
  );
};

export const Deck = () => {
  const session = useSession();
  const deck = useDeckStore();
  const isOffline = useIsOffline();
  const { canCheer, allowanceText, guardCheer } = useCheerGate();
  const { height, fontScale } = useWindowDimensions();
  const dragProgress = useSharedValue(0);

  useFocusEffect(deck.refill);

  const { cards, arrival, departure } = deck;
  const [topCard, nextCard] = cards;
  const isCompact = height < COMPACT_WINDOW_HEIGHT * fontScale;
  const allowedDirections = [
    ...(canCheer ? [DIRECTION_CHEER] : []),
    ...(isOffline ? [] : [DIRECTION_SKIP]),
  ];

  const decideTopCard = (decideCard, confirmation) => {
    decideCard(topCard);
    AccessibilityInfo.announceForAccessibility(
      nextCard
        ? `${confirmation} Next: ${describeMember(nextCard)}`
        : confirmation,
    );
  };
  const handleCheer = () =>
    guardCheer(() => decideTopCard(deck.cheerCard, 'Cheer sent.'));
  const handleSkip = () =>
    isOffline
      ? session.showToast(OFFLINE_SKIP_MESSAGE)
      : decideTopCard(deck.skipCard, 'Skipped.');
  const handleSwipe = direction =>
    direction === DIRECTION_CHEER ? handleCheer() : handleSkip();
  const handleOpen = () => openCardProfile(session, topCard);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.deck, isCompact && styles.compactDeck]}
    >
      <View style={[styles.cards, { minHeight: MIN_CARD_HEIGHT * fontScale }]}>
        {!topCard && <DeckPlaceholder deck={deck} />}
        {[nextCard, topCard, departure?.member].filter(Boolean).map(member => (
          <DraggableCard
            key={member.id}
            member={member}
            isCompact={isCompact}
            isTop={member === topCard}
            entryDirection={getDirection(arrival, member)}
            exitDirection={getDirection(departure, member)}
            allowedDirections={allowedDirections}
            dragProgress={dragProgress}
            onSwipe={handleSwipe}
            onTap={handleOpen}
            onExited={deck.endDeparture}
          />
        ))}
        {cards.slice(MOUNTED_CARD_COUNT, PREFETCHED_CARD_COUNT).map(member => (
          <PhotoPrefetch key={member.id} photos={member.photos} />
        ))}
      </View>
      {topCard && (
        <>
          <DecisionButtons
            member={topCard}
            isLocked={departure !== null}
            isCompact={isCompact}
            extraAction={{
              icon: 'person',
              label: `Open ${topCard.firstName}’s profile`,
              onPress: handleOpen,
            }}
            onSkip={handleSkip}
            onCheer={handleCheer}
            style={styles.buttons}
          />
          <Text
            variant="caption"
            color="inkSoft"
            align="center"
            style={styles.allowance}
          >
            {allowanceText}
          </Text>
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  deck: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  compactDeck: { gap: spacing.xs, paddingTop: spacing.sm },
  cards: { flexGrow: 1, zIndex: 1 },
  buttons: { marginTop: spacing.xs },
  allowance: { minHeight: spacing.lg },
});
