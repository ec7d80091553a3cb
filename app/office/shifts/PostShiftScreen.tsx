import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Profession } from '@/shared/enums';

export function PostShiftScreen(
  _props: StaticScreenProps<
    | {
        prefill?: {
          profession?: Profession;
          date?: string;
          startTime?: string;
          endTime?: string;
          breakMinutes?: number;
          hourlyRate?: string;
          notes?: string;
        };
        offerTo?: { id: string; name: string };
      }
    | undefined
  >,
): ReactNode {
  return null;
}
