import { MIN_AGE } from '@amikina/rules/age';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../../components/common';
import { hasAgeRange } from '../store/search';
import { LabelledSlider } from './LabelledSlider';

// As the upper age, the slider's last value stands for no limit.
const SLIDER_MAX_AGE = 80;
const INITIAL_SPAN_YEARS = 7;

const NO_AGE_RANGE = { minAge: null, maxAge: null };

const toAgeRange = (lowerAge, upperAge) => ({
  minAge: Math.min(Math.max(lowerAge, MIN_AGE), SLIDER_MAX_AGE),
  maxAge: upperAge >= SLIDER_MAX_AGE ? null : upperAge,
});

/** Edits `range`, which is `{ minAge, maxAge }`. It starts around `ownAge`. */
export const AgeRangeFields = ({ range, ownAge, onChange }) => {
  const isOn = hasAgeRange(range);
  const lowerAge = range.minAge ?? MIN_AGE;
  const upperAge = range.maxAge ?? SLIDER_MAX_AGE;

  const handleToggle = shouldLimit =>
    onChange(
      shouldLimit
        ? toAgeRange(ownAge - INITIAL_SPAN_YEARS, ownAge + INITIAL_SPAN_YEARS)
        : NO_AGE_RANGE,
    );

  return (
    <>
      <SwitchRow
        label="Age range"
        hint={isOn ? 'Only women of these ages' : 'Women of every age'}
        value={isOn}
        onChange={handleToggle}
        style={styles.switchRow}
      />
      {isOn && (
        <>
          <LabelledSlider
            label="Youngest"
            value={lowerAge}
            valueText={String(lowerAge)}
            min={MIN_AGE}
            max={SLIDER_MAX_AGE}
            onChange={age => onChange(toAgeRange(age, Math.max(age, upperAge)))}
          />
          <LabelledSlider
            label="Oldest"
            value={upperAge}
            valueText={range.maxAge ? String(upperAge) : `${upperAge}+`}
            min={MIN_AGE}
            max={SLIDER_MAX_AGE}
            onChange={age => onChange(toAgeRange(Math.min(age, lowerAge), age))}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: 0, paddingVertical: 0 },
});
