import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Language } from '@/shared/enums';
import { getLocalDate, getLocalTime } from '@/shared/rules/calendar';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** "2027-01-15" or "08:00". */
  value: string;
  label: string;
  language: Language;
  onChange: (value: string) => void;
  onClose: () => void;
}

// The pickers run in UTC, so the phone's time zone rules never alter the value.
const PICKER_TIME_ZONE = 'UTC';

function convertToDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function convertToValue({ mode }: DateTimePickerProps, date: Date): string {
  return mode === 'date' ? getLocalDate(date.toISOString()) : getLocalTime(date.toISOString());
}

function InlinePicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={convertToDate(props)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={props.language}
      accessibilityLabel={props.label}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => props.onChange(convertToValue(props, date))}
    />
  );
}

function DialogPicker(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: convertToDate(props),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: props.language === 'fr',
      onValueChange: (_event, date) => {
        props.onChange(convertToValue(props, date));
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
