import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  IconTile,
  Screen,
  SegmentedControl,
  TabHeader,
  VerificationBanner,
} from '../../../components/common';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import { useIsVerified, useMe } from '../../../store/meStore';
import { useIsOffline } from '../../../store/runtimeContext';
import { AdBanner } from '../../shop/components/AdBanner';
import { EventFilterSheet } from '../components/EventFilterSheet';
import { NearbyEventList, OwnEventList } from '../components/EventLists';

const SEGMENTS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'own', label: 'My events' },
];

export const EventsScreen = ({ navigation }) => {
  const me = useMe();
  const isVerified = useIsVerified();
  const isOffline = useIsOffline();
  const [segment, setSegment] = useState('nearby');
  const [filters, setFilters] = useState({});
  const [isFiltering, setIsFiltering] = useState(false);

  const searchCity = me.travelCity ?? me.city;
  const { city = searchCity, date, category } = filters;
  const isFiltered = Boolean(date || category) || city.id !== searchCity.id;
  const createAction = {
    label: 'Create event',
    isDisabled: isOffline || !isVerified,
    onPress: () => navigation.navigate('EventForm'),
  };

  const handleApplyFilters = newFilters => {
    setFilters(newFilters);
    setSegment('nearby');
  };

  return (
    <Screen
      header={
        <TabHeader
          title="Events"
          right={
            <View style={[styles.row, styles.headerActions]}>
              {me.isMum && (
                <Chip
                  label="Mums corner"
                  icon="balloon"
                  onPress={() => navigation.navigate('MumsCorner')}
                  style={styles.mumsEntry}
                />
              )}
              <IconTile
                icon="add"
                tone="accent"
                size={MIN_TOUCH_SIZE}
                {...createAction}
              />
            </View>
          }
        />
      }
    >
      <View style={styles.controls}>
        <View style={styles.row}>
          <SegmentedControl
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
            style={styles.segments}
          />
          <IconTile
            icon="options-outline"
            label={isFiltered ? 'Filters, in use' : 'Filters'}
            size={MIN_TOUCH_SIZE}
            isMarked={isFiltered}
            onPress={() => setIsFiltering(true)}
          />
        </View>
        <VerificationBanner text="You can join and host once you’re verified." />
      </View>
      {segment === 'nearby' ? (
        <NearbyEventList
          city={city}
          date={date}
          category={category}
          createAction={createAction}
        />
      ) : (
        <OwnEventList createAction={createAction} />
      )}
      <AdBanner placement="events" />
      <EventFilterSheet
        isVisible={isFiltering}
        filters={filters}
        defaultCity={searchCity}
        onApply={handleApplyFilters}
        onClose={() => setIsFiltering(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerActions: { maxWidth: '62%' },
  mumsEntry: { flexShrink: 1 },
  segments: { flex: 1 },
});
