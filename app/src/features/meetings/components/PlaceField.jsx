import { useController } from 'react-hook-form';
import { Chip, FormTextField } from '../../../components/common';
import { listPlaceKinds } from '../placeKinds';
import { ChoiceRail } from './ChoiceRail';

/** Kinds of public place above the field in which she names one. */
export const PlaceField = ({ control, sharedInterests, onKindSelected }) => {
  const { field } = useController({ control, name: 'placeKind' });
  const selectedLabel = field.value;

  const handleKindPress = label => {
    if (label === selectedLabel) {
      field.onChange('');
    } else {
      field.onChange(label);
      onKindSelected();
    }
  };

  return (
    <>
      <ChoiceRail>
        {listPlaceKinds(sharedInterests).map(({ label, icon }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            isSelected={label === selectedLabel}
            onPress={() => handleKindPress(label)}
          />
        ))}
      </ChoiceRail>
      <FormTextField
        control={control}
        name="place"
        label={
          selectedLabel ? `Which ${selectedLabel.toLowerCase()}?` : 'Place'
        }
        autoCapitalize="words"
        returnKeyType="done"
      />
    </>
  );
};
