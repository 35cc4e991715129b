import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCitySearch, useRecentCities } from '../../store/cityStore';
import { formatCityDetails } from '../../utils/text';
import { PickerField } from './PickerField';
import { ChoiceRow } from './SelectionRows';
import { Sheet } from './Sheet';
import { EmptyState, ErrorState, LoadingState } from './States';
import { TextField } from './TextField';

const NoCities = ({ search }) => {
  if (search.isIdle) {
    return (
      <EmptyState
        isInline
        icon="location"
        title="Type the first few letters"
        hint="Small towns are in the list too."
      />
    );
  }
  if (search.error) {
    return (
      <ErrorState isInline error={search.error} onRetry={search.refresh} />
    );
  }
  return search.hasAnswer ? (
    <EmptyState
      isInline
      icon="search"
      title="No town by that name"
      hint="Check the spelling, or choose the nearest larger town."
    />
  ) : (
    <LoadingState />
  );
};

export const CitySearch = ({
  selectedId,
  suggestsLargest = true,
  onSelect,
  style,
}) => {
  const [text, setText] = useState('');
  const search = useCitySearch(text, { suggestsLargest });
  const rememberCity = useRecentCities(state => state.rememberCity);

  const handleSelect = city => {
    Keyboard.dismiss();
    rememberCity(city);
    onSelect(city);
  };

  return (
    <View style={[styles.search, style]}>
      <TextField
        label="Search for a city"
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
      />
      {search.cities.length === 0 ? (
        <NoCities search={search} />
      ) : (
        <View role="radiogroup" aria-label="Cities" style={styles.results}>
          {search.cities.map(city => (
            <ChoiceRow
              key={city.id}
              label={city.name}
              hint={formatCityDetails(city)}
              isSelected={city.id === selectedId}
              onPress={() => handleSelect(city)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export const CitySheet = ({
  isVisible,
  title = 'Choose a city',
  selectedId,
  onSelect,
  onClose,
}) => (
  <Sheet isFullHeight isVisible={isVisible} title={title} onClose={onClose}>
    <CitySearch
      selectedId={selectedId}
      onSelect={city => {
        onClose();
        onSelect(city);
      }}
    />
  </Sheet>
);

export const CityField = ({ label, city, onChange, ...fieldProps }) => {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="location-outline"
        valueText={city?.name}
        onPress={() => setIsPicking(true)}
        {...fieldProps}
      />
      <CitySheet
        isVisible={isPicking}
        title={label}
        selectedId={city?.id}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { gap: spacing.lg },
  results: { gap: spacing.sm },
});
