import { useFocusEffect } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';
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
// Below this height the buttons move beside the card, which stays a portrait.
const SHORT_WINDOW_HEIGHT = 620;
const MIN_CARD_HEIGHT = 200;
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

const DeckPlaceholder = ({ deck, onOpenSearchArea }) => {
  if (!deck.hasMore) {
    return <EmptyDeck onOpenSearchArea={onOpenSearchArea} />;
  }
  return deck.error ? (
    <ErrorState
      error={deck.error}
      onRetry={deck.refresh}
      style={styles.error}
    />
  ) : (
    <LoadingState />
  );
};

export const Deck = ({ onOpenSearchArea }) => {
  const session = useSession();
  const deck = useDeckStore();
  const isOffline = useIsOffline();
  const { canCheer, allowanceText, guardCheer } = useCheerGate();
  const { height, fontScale } = useWindowDimensions();
  const dragProgress = useSharedValue(0);

  useFocusEffect(deck.refill);

  const { cards, arrival, departure } = deck;
  const [topCard, nextCard] = cards;
  // After a swipe, the card behind mounts in a later render than the new top card.
  const isAdvancing = useDeferredValue(nextCard) === topCard;
  const isShort = height < SHORT_WINDOW_HEIGHT;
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
      <View style={[styles.layout, isShort && styles.shortLayout]}>
        <View
          style={[styles.cards, { minHeight: MIN_CARD_HEIGHT * fontScale }]}
        >
          {!topCard && (
            <DeckPlaceholder deck={deck} onOpenSearchArea={onOpenSearchArea} />
          )}
          {[!isAdvancing && nextCard, topCard, departure?.member]
            .filter(Boolean)
            .map(member => (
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
          {cards
            .slice(MOUNTED_CARD_COUNT, PREFETCHED_CARD_COUNT)
            .map(member => (
              <PhotoPrefetch key={member.id} photos={member.photos} />
            ))}
        </View>
        {topCard && (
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
            style={isShort && styles.buttonColumn}
          />
        )}
      </View>
      {Boolean(topCard && allowanceText) && (
        <Text variant="caption" color="inkSoft" align="center">
          {allowanceText}
        </Text>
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
    paddingBottom: spacing.sm,
  },
  compactDeck: { gap: spacing.xs, paddingTop: spacing.sm },
  layout: { flexGrow: 1, gap: spacing.md },
  shortLayout: { flexDirection: 'row' },
  cards: { flexGrow: 1, flexShrink: 1, zIndex: 1 },
  error: { paddingVertical: 0 },
  buttonColumn: { flexDirection: 'column-reverse', gap: spacing.lg },
});
