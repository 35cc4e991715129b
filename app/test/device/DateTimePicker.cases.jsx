import NativePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../src/device/DateTimePicker';

const getPickerProps = () => screen.UNSAFE_getByType(NativePicker).props;

/** Opens the picker, optionally selects a date, and returns the confirmed value. */
const confirmValue = (props, selectedDate) => {
  const onConfirm = jest.fn();
  render(<DateTimePicker isVisible onConfirm={onConfirm} {...props} />);
  if (selectedDate) {
    act(() => getPickerProps().onChange({ type: 'set' }, selectedDate));
  }
  fireEvent.press(screen.getByText('Confirm'));
  return onConfirm.mock.lastCall[0];
};

describe('DateTimePicker', () => {
  // The modal wrapper still passes the picker's deprecated `onChange` prop.
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
  afterAll(() => console.warn.mockRestore());

  test.each([0, 23])(
    'returns the local calendar date picked at hour %i',
    hour => {
      const selectedDate = new Date(1997, 2, 15, hour, 30);
      expect(confirmValue({ mode: 'date' }, selectedDate)).toBe('1997-03-15');
    },
  );

  test.each([
    ['date', '1962-05-10'],
    ['time', '02:30'],
    ['time', '19:05'],
  ])('returns the untouched %s %s', (mode, value) => {
    expect(confirmValue({ mode, value })).toBe(value);
  });

  test('clamps an initial value that is out of bounds', () => {
    const props = { mode: 'date', value: '2027-01-01', minimum: '2027-02-01' };
    expect(confirmValue(props)).toBe('2027-02-01');
  });

  test('passes a lower bound before 1970 when given only a maximum', () => {
    render(<DateTimePicker isVisible mode="date" maximum="2027-01-08" />);
    expect(getPickerProps().minimumDate.getFullYear()).toBe(1900);
  });

  test('shows its title', () => {
    render(<DateTimePicker isVisible mode="date" title="Birthday" />);
    expect(screen.getByRole('heading', { name: 'Birthday' })).toBeOnTheScreen();
  });

  test('renders nothing while hidden', () => {
    render(<DateTimePicker isVisible={false} mode="date" />);
    expect(screen.toJSON()).toBeNull();
  });
});
