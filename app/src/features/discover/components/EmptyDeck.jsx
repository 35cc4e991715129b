import { MAX_COUNTED_MEMBERS } from '@amikina/rules/discover';
import { MAX_RADIUS_KM } from '@amikina/rules/perks';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  GroupedCard,
  SettingRow,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe, useMeStore } from '../../../store/meStore';
import { useIsOffline } from '../../../store/runtimeContext';
import { formatCount } from '../../../utils/text';
import { useAction } from '../../../utils/useAction';
import { PremiumLockedRow } from '../../shop/components/PremiumLockedRow';
import { formatDistance } from '../memberText';
import { useDeckStore } from '../store/deckStore';
import { useAlternatives } from '../store/discoverQueries';
import { toTravelCityId } from '../store/search';

const formatMemberCount = memberCount =>
  memberCount >= MAX_COUNTED_MEMBERS
    ? `${MAX_COUNTED_MEMBERS}+ women`
    : formatCount(memberCount, 'woman', 'women');

const RadiusAdvice = ({ widerRadiusKm, isDisabled, onWiden }) => {
  const { perks } = useMe();
  if (widerRadiusKm && perks.canChooseRadius) {
    return (
      <Button
        label={`Widen to ${widerRadiusKm} km`}
        icon="resize"
        isDisabled={isDisabled}
        onPress={onWiden}
      />
    );
  }
  return (
    <View style={styles.advice}>
      <Text variant="small" color="inkSoft" align="center">
        {widerRadiusKm
          ? `There are more women within ${widerRadiusKm} km.`
          : `There’s nobody new within ${MAX_RADIUS_KM} km just now.`}
      </Text>
      {Boolean(widerRadiusKm) && <PremiumLockedRow benefit="radius" />}
    </View>
  );
};

const Alternatives = ({ cities, widerRadiusKm, hasMembersWithoutFilters }) => {
  const me = useMe();
  const syncSearch = useDeckStore(state => state.syncSearch);
  const update = useAction(useMeStore(state => state.updateMe));
  const isDisabled = useIsOffline() || update.isBusy;

  const handleClearFilters = async () => {
    if (await update.run({ minAge: null, maxAge: null })) {
      syncSearch({ mumsOnly: false });
    }
  };

  return (
    <>
      {hasMembersWithoutFilters && (
        <Button
          label="Clear filters to see more"
          tone="secondary"
          isDisabled={isDisabled}
          onPress={handleClearFilters}
        />
      )}
      {cities.length > 0 && (
        <GroupedCard title="Nearest new faces">
          {cities.map(({ city, distanceKm, memberCount }) => (
            <SettingRow
              key={city.id}
              icon="location"
              label={city.name}
              hint={`${formatMemberCount(memberCount)} · ${formatDistance(distanceKm)}`}
              isDisabled={isDisabled}
              onPress={() =>
                update.run({ travelCityId: toTravelCityId(me, city) })
              }
            />
          ))}
        </GroupedCard>
      )}
      <RadiusAdvice
        widerRadiusKm={widerRadiusKm}
        isDisabled={isDisabled}
        onWiden={() => update.run({ radiusKm: widerRadiusKm })}
      />
    </>
  );
};

export const EmptyDeck = ({ onOpenSearchArea }) => {
  const { data, isLoading, refresh } = useAlternatives(
    useDeckStore(state => state.search),
  );
  const hasSpareRoom = !isLoading && !data?.cities.length;

  // The deck reloads once her last swipe is stored, which can change the result.
  const cards = useDeckStore(state => state.cards);
  useEffect(() => {
    refresh();
  }, [cards, refresh]);

  return (
    <View style={styles.container}>
      <EmptyState
        icon={hasSpareRoom ? 'compass' : undefined}
        title="No more women nearby — widen the radius or try another city."
        style={[styles.message, !hasSpareRoom && styles.compactMessage]}
      />
      {data && <Alternatives {...data} />}
      <Button
        label="Choose another city"
        tone="secondary"
        isCompact
        onPress={onOpenSearchArea}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingBottom: spacing.sm },
  message: { paddingHorizontal: spacing.sm, paddingBottom: 0 },
  compactMessage: { paddingTop: spacing.sm },
  advice: { gap: spacing.sm },
});
