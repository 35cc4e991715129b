import { CHEER_CREATED, CHEERS_UPDATED } from '@amikina/rules/cheers';
import {
  RELATIONSHIP_CHEER_RECEIVED,
  RELATIONSHIP_NONE,
  RELATIONSHIP_SELF,
} from '@amikina/rules/discover';
import { NOT_FOUND } from '@amikina/rules/refusals';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {
  Banner,
  BarHeader,
  Button,
  PhotoHeader,
  PhotoViewer,
  ResourceView,
  Screen,
} from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useSocketEvent } from '../../../store/sessionContext';
import { useCheerStore } from '../../cheers/store/cheerStore';
import { useCheerGate } from '../../cheers/store/useCheerGate';
import { UpcomingEvents } from '../../events/components/UpcomingEvents';
import { DecisionButtons } from '../components/DecisionButtons';
import { PhotoPager } from '../components/PhotoPager';
import { ProfileSections } from '../components/ProfileSections';
import { ProfileTitleBar } from '../components/ProfileTitleBar';
import { SafetyMenu } from '../components/SafetyMenu';
import { useDeckStore } from '../store/deckStore';
import { useMemberProfile } from '../store/discoverQueries';

const PHOTO_HEIGHT_FRACTION = 0.52;
const UNDECIDED_RELATIONSHIPS = [
  RELATIONSHIP_NONE,
  RELATIONSHIP_CHEER_RECEIVED,
];

const ContactStatus = ({ member: { canMessage, conversationId } }) => {
  const navigation = useNavigation();

  const handleMessage = () => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (
      previousRoute.name === 'Conversation' &&
      previousRoute.params.conversationId === conversationId
    ) {
      navigation.goBack();
    } else {
      navigation.push('Conversation', { conversationId });
    }
  };

  return canMessage ? (
    <Button
      label="Message"
      icon="paper-plane"
      tone="headline"
      onPress={handleMessage}
    />
  ) : (
    <Banner
      tone="good"
      icon="checkmark-circle"
      text="Cheer sent. You can chat once she cheers back."
    />
  );
};

const MemberDetail = ({ member, onCheered }) => {
  const navigation = useNavigation();
  const { guardCheer } = useCheerGate();
  const sendCheer = useCheerStore(state => state.sendCheer);
  const isCheered = useCheerStore(state =>
    state.cheeredIds.includes(member.id),
  );
  const dismissCheer = useCheerStore(state => state.dismissReceivedCheer);
  const skipCard = useDeckStore(state => state.skipCard);
  const [photoIndex, setPhotoIndex] = useState(null);
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );

  const isSelf = member.relationship === RELATIONSHIP_SELF;
  const isUndecided =
    !isCheered && UNDECIDED_RELATIONSHIPS.includes(member.relationship);

  const handleCheer = () =>
    guardCheer(() => sendCheer(member.id).then(onCheered));
  const handleSkip = () => {
    navigation.goBack();
    skipCard(member);
    if (member.receivedCheerId) {
      dismissCheer(member.receivedCheerId);
    }
  };

  return (
    <Screen
      isFullBleed
      footer={!isSelf && !isUndecided && <ContactStatus member={member} />}
    >
      <Animated.ScrollView onScroll={handleScroll}>
        <PhotoPager
          photos={member.photos}
          height={photoHeight}
          onOpen={setPhotoIndex}
        />
        <View style={styles.panelEdge} />
        {isUndecided && (
          <DecisionButtons
            member={member}
            extraAction={{
              icon: 'images',
              label: 'See all photos',
              onPress: () => setPhotoIndex(0),
            }}
            onSkip={handleSkip}
            onCheer={handleCheer}
            style={styles.buttons}
          />
        )}
        <View style={styles.panel}>
          <ProfileSections member={member} onOpenPhoto={setPhotoIndex} />
          <UpcomingEvents memberId={member.id} />
        </View>
      </Animated.ScrollView>
      <ProfileTitleBar
        title={member.firstName}
        scrollOffset={scrollOffset}
        photoHeight={photoHeight}
      />
      <PhotoHeader right={!isSelf && <SafetyMenu member={member} />} />
      <PhotoViewer
        photos={member.photos}
        index={photoIndex}
        onClose={() => setPhotoIndex(null)}
      />
    </Screen>
  );
};

export const MemberDetailScreen = ({ route }) => {
  const { memberId } = route.params;
  const profile = useMemberProfile(memberId);
  const removeFromDeck = useDeckStore(state => state.removeMembers);
  const isUnavailable = profile.error?.code === NOT_FOUND.code;

  useEffect(() => {
    if (isUnavailable) {
      removeFromDeck([memberId]);
    }
  }, [isUnavailable, memberId, removeFromDeck]);

  useSocketEvent(CHEERS_UPDATED, profile.refresh);
  useSocketEvent(CHEER_CREATED, profile.refresh);

  return profile.data ? (
    <MemberDetail member={profile.data} onCheered={profile.refresh} />
  ) : (
    <Screen header={<BarHeader title="Profile" />}>
      <ResourceView resource={profile} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  panelEdge: {
    height: radii.sheet,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.page,
  },
  // Centres the 72-point disc on the panel's top edge.
  buttons: { marginTop: -radii.sheet - 36, marginBottom: spacing.lg },
  panel: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
});
