import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimePicker } from '@/lib/device/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

/** `nativeProps` are the options of Android's dialog, or the props of iOS's inline picker. */
function renderPicker(mode = 'time', value = '08:00') {
  const props = {
    mode,
    value,
    label: 'Start',
    language: 'en',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  const { rerender } = render(<DeviceDateTimePicker {...props} />);
  const [nativeProps] = (isAndroid ? DateTimePickerAndroid.open : NativePicker).mock.lastCall;
  return { props, nativeProps, rerender };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['date', '2027-03-14', '2027-03-14T12:00:00Z'],
  ['time', '02:30', '2000-01-01T02:30:00Z'],
])('shows the %s %s in UTC, whatever the zone of the phone', (mode, value, expectedInstant) => {
  const { nativeProps } = renderPicker(mode, value);

  expect(nativeProps).toMatchObject({
    mode,
    timeZoneName: 'UTC',
    value: new Date(expectedInstant),
  });
});

it.each([
  ['date', '2027-01-15', '2027-11-07'],
  ['time', '08:00', '23:45'],
])('reports only the %s of the picked instant', (mode, value, expectedValue) => {
  const { props, nativeProps } = renderPicker(mode, value);

  nativeProps.onValueChange({}, new Date('2027-11-07T23:45:00Z'));

  expect(props.onChange).toHaveBeenCalledWith(expectedValue);
});

it('closes after a change only on Android', () => {
  const { props, nativeProps } = renderPicker();

  nativeProps.onValueChange({}, new Date('2000-01-01T09:00:00Z'));

  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  it.each(['onDismiss', 'onError'])(
    'closes without a change after the dialog calls %s',
    (callbackName) => {
      const { props, nativeProps } = renderPicker();

      nativeProps[callbackName]();

      expect(props.onClose).toHaveBeenCalled();
      expect(props.onChange).not.toHaveBeenCalled();
    },
  );

  it('opens one dialog across renders', () => {
    const { props, rerender } = renderPicker();

    rerender(<DeviceDateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
