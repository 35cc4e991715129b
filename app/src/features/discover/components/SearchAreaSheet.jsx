import { RADIUS_STEP_KM } from '@amikina/rules/discover';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@amikina/rules/perks';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  CityField,
  Sheet,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe, useMeStore } from '../../../store/meStore';
import { useAction } from '../../../utils/useAction';
import { PremiumLockedRow } from '../../shop/components/PremiumLockedRow';
import { toTravelCityId } from '../store/search';
import { AgeRangeFields } from './AgeRangeFields';
import { LabelledSlider } from './LabelledSlider';

const FixedRadius = ({ radiusKm }) => (
  <View style={styles.group}>
    <View style={styles.valueRow}>
      <Text weight="semibold">Radius</Text>
      <Text weight="bold" color="inkSoft">{`${radiusKm} km`}</Text>
    </View>
    <PremiumLockedRow benefit="radius" />
  </View>
);

/** Edits her travel city, radius and age range, and saves them on Apply. */
export const SearchAreaSheet = ({ isVisible, onClose }) => {
  const me = useMe();
  const updateMe = useMeStore(state => state.updateMe);
  // The sheet hides while the Shop covers its screen, and returns with the draft.
  const isFocused = useIsFocused();
  const [changes, setChanges] = useState({});

  const { city, radiusKm, minAge, maxAge } = {
    ...me,
    city: me.travelCity ?? me.city,
    ...changes,
  };
  const travelCityId = toTravelCityId(me, city);

  const handleChange = change =>
    setChanges(current => ({ ...current, ...change }));
  const handleClose = () => {
    setChanges({});
    onClose();
  };

  const apply = useAction(async () => {
    await updateMe({
      travelCityId,
      minAge,
      maxAge,
      ...(me.perks.canChooseRadius && { radiusKm }),
    });
    handleClose();
  });

  return (
    <Sheet
      isVisible={isVisible && isFocused}
      title="Search area"
      onClose={handleClose}
      contentStyle={styles.content}
      footer={
        <Button
          label="Apply"
          tone="headline"
          isBusy={apply.isBusy}
          onPress={apply.run}
        />
      }
    >
      <View style={styles.group}>
        <CityField
          label="City"
          city={city}
          hint={
            travelCityId
              ? 'Only you can see your travel city.'
              : 'Travelling? Choose the city you’re visiting.'
          }
          onChange={chosenCity => handleChange({ city: chosenCity })}
        />
        {Boolean(travelCityId) && (
          <Chip
            label={`Back to ${me.city.name}`}
            icon="home"
            onPress={() => handleChange({ city: me.city })}
            style={styles.homeChip}
          />
        )}
      </View>
      {me.perks.canChooseRadius ? (
        <LabelledSlider
          label="Radius"
          value={radiusKm}
          valueText={`${radiusKm} km`}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          step={RADIUS_STEP_KM}
          onChange={value => handleChange({ radiusKm: value })}
        />
      ) : (
        <FixedRadius radiusKm={me.radiusKm} />
      )}
      <AgeRangeFields
        range={{ minAge, maxAge }}
        ownAge={me.age}
        onChange={handleChange}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  group: { gap: spacing.sm },
  valueRow: { flexDirection: 'row', justifyContent: 'space-between' },
  homeChip: { alignSelf: 'flex-start' },
});
