import type { ReactNode } from 'react';
import { useLocalClockEvents } from '@/hooks/clock-queue';
import { EarlyClockOutSheet } from './EarlyClockOutSheet';
import { OffSiteReasonSheet } from './OffSiteReasonSheet';

/** Asks for what a draft lacks. A draft that has its position is off site, and lacks a reason. */
export function ClockDraftSheet(): ReactNode {
  const draft = useLocalClockEvents().find(({ status }) => status === 'draft');
  if (draft?.needsConfirmation) return <EarlyClockOutSheet draft={draft} />;
  if (!draft?.position) return null;
  const { distanceMeters } = draft.position;
  return <OffSiteReasonSheet key={draft.eventId} draft={draft} distanceMeters={distanceMeters} />;
}
