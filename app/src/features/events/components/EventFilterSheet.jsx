import { addDays } from 'date-fns/addDays';
import { useEffect, useState } from 'react';
import {
  Button,
  CityField,
  DateTimeField,
  Sheet,
} from '../../../components/common';
import { useServices } from '../../../store/runtimeContext';
import { toCalendarDate } from '../../../utils/dates';
import { CATEGORY_OPTIONS, ChipChoice } from './ChipChoice';

/** Edits a draft of `filters` (`{ city?, date?, category? }`) until it is applied. */
export const EventFilterSheet = ({
  isVisible,
  filters,
  defaultCity,
  onApply,
  onClose,
}) => {
  const now = useServices().clock.now();
  const [draft, setDraft] = useState(filters);
  const today = toCalendarDate(now);
  const dayOptions = [
    { label: 'Any day' },
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: toCalendarDate(addDays(now, 1)) },
  ];

  useEffect(() => {
    if (isVisible) {
      setDraft(filters);
    }
  }, [isVisible, filters]);

  const handleDateChange = date => setDraft({ ...draft, date });

  const handleApply = () => {
    onApply(draft);
    onClose();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title="Filters"
      headerAction={
        <Button tone="text" label="Clear" onPress={() => setDraft({})} />
      }
      footer={
        <Button tone="headline" label="Show events" onPress={handleApply} />
      }
      onClose={onClose}
    >
      <CityField
        label="City"
        city={draft.city ?? defaultCity}
        onChange={city => setDraft({ ...draft, city })}
      />
      <ChipChoice
        label="When"
        options={dayOptions}
        value={draft.date}
        onChange={handleDateChange}
      />
      <DateTimeField
        label="Pick a day"
        value={draft.date}
        minimum={today}
        onChange={handleDateChange}
      />
      <ChipChoice
        label="Category"
        options={[{ label: 'All' }, ...CATEGORY_OPTIONS]}
        value={draft.category}
        onChange={category => setDraft({ ...draft, category })}
      />
    </Sheet>
  );
};
