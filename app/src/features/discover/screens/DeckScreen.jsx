import { DEFAULT_RADIUS_KM } from '@amikina/rules/perks';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipGroup,
  IconTile,
  Screen,
  SegmentedControl,
  TabHeader,
  VerificationBanner,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe, useMeStore } from '../../../store/meStore';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import { AdBanner } from '../../shop/components/AdBanner';
import { Deck } from '../components/Deck';
import { SearchAreaSheet } from '../components/SearchAreaSheet';
import { Suggestions } from '../components/Suggestions';
import { useDeckStore } from '../store/deckStore';
import { useSuggestions } from '../store/discoverQueries';
import { hasAgeRange } from '../store/search';

const SEGMENT_OPTIONS = [
  { value: 'deck', label: 'Nearby' },
  { value: 'suggestions', label: 'Suggestions' },
];

const describeSearchArea = ({ city, travelCity, radiusKm }) =>
  travelCity
    ? `Visiting ${travelCity.name} · ${radiusKm}\u00a0km`
    : `Home · ${city.name} · ${radiusKm}\u00a0km`;

const hasCustomSearch = me =>
  me.travelCityId !== null ||
  me.radiusKm !== DEFAULT_RADIUS_KM ||
  hasAgeRange(me);

const UndoTile = () => {
  const session = useSession();
  const isOffline = useIsOffline();
  const hasSkip = useDeckStore(state => state.lastSkipped !== null);
  const undoLastSkip = useDeckStore(state => state.undoLastSkip);

  const handleUndo = async () => {
    await undoLastSkip();
    useSuggestions.refreshAll(session);
  };

  return (
    <IconTile
      icon="arrow-undo"
      label="Undo last skip"
      isDisabled={!hasSkip || isOffline}
      onPress={handleUndo}
    />
  );
};

const MumsChip = () => {
  const mumsOnly = useDeckStore(state => state.search.mumsOnly);
  const syncSearch = useDeckStore(state => state.syncSearch);
  return (
    <Chip
      label="Mums"
      icon="people"
      isSelected={mumsOnly}
      isDisabled={useIsOffline()}
      onPress={() => syncSearch({ mumsOnly: !mumsOnly })}
    />
  );
};

const BackHomeChip = () => {
  const update = useAction(useMeStore(state => state.updateMe));
  return (
    <Chip
      label="Back home"
      icon="home"
      isDisabled={useIsOffline() || update.isBusy}
      onPress={() => update.run({ travelCityId: null })}
    />
  );
};

export const DeckScreen = ({ navigation }) => {
  const me = useMe();
  const [section, setSection] = useState('deck');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const refreshDeck = useDeckStore(state => state.refresh);

  useEffect(
    () => navigation.addListener('tabPress', refreshDeck),
    [navigation, refreshDeck],
  );

  const handleOpenSheet = () => setIsSheetVisible(true);

  return (
    <Screen
      header={
        <TabHeader
          isCentered
          title="Discover"
          subtitle={describeSearchArea(me)}
          left={<UndoTile />}
          right={
            <IconTile
              icon="options"
              label="Search area"
              isMarked={hasCustomSearch(me)}
              onPress={handleOpenSheet}
            />
          }
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          options={SEGMENT_OPTIONS}
          value={section}
          onChange={setSection}
          style={styles.sections}
        />
        {(me.isMum || me.travelCity) && (
          <ChipGroup style={styles.chips}>
            {me.isMum && <MumsChip />}
            {me.travelCity && <BackHomeChip />}
          </ChipGroup>
        )}
        <VerificationBanner style={styles.banner} />
      </View>
      {section === 'deck' ? (
        <Deck onOpenSearchArea={handleOpenSheet} />
      ) : (
        <Suggestions />
      )}
      <AdBanner placement="discover" />
      <SearchAreaSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  chips: { flexShrink: 1 },
  sections: { flexGrow: 1, flexBasis: 190 },
  banner: { flexBasis: '100%' },
});
