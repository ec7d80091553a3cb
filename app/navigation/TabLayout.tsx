import type { ReactNode } from 'react';
import { ClockDraftSheet } from '@/components/clock/ClockDraftSheet';
import { useClockEventSync } from '@/hooks/clock-sync';
import { usePushNotifications } from '@/hooks/push';

/** Wraps every role's tabs, which stay mounted for the whole session. */
export function TabLayout({ children }: { children: ReactNode }): ReactNode {
  usePushNotifications();
  return children;
}

export function CandidateTabLayout({ children }: { children: ReactNode }): ReactNode {
  useClockEventSync();
  return (
    <TabLayout>
      {children}
      <ClockDraftSheet />
    </TabLayout>
  );
}
