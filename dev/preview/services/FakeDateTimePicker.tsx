import type { DateTimePickerProps } from '@/lib/device/date-time-picker';
import { fonts, radii, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { ReactNode } from 'react';

export function FakeDateTimePicker({
  mode,
  value,
  label,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      autoFocus
      onChange={({ target }) => target.value && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        padding: spacing.md,
        border: 0,
        borderRadius: radii.control,
        background: colors.infoContainer,
        color: colors.onSurface,
        colorScheme: 'light dark',
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
