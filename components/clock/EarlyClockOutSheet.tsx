import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardClockEvent, useLocateDraft } from '@/hooks/clock';
import { useClockQueue } from '@/hooks/clock-queue';
import type { LocalClockEvent } from '@/lib/clock-queue/clock-queue';

/** Not a confirmation dialog, where a tap outside would discard the draft. */
export function EarlyClockOutSheet({ draft }: { draft: LocalClockEvent }): ReactNode {
  const { t } = useTranslation();
  const queue = useClockQueue();
  const locateDraft = useLocateDraft();
  return (
    <Sheet
      icon="log-out"
      tone="warning"
      title={t('clock.earlyClockOut.title')}
      body={t('clock.earlyClockOut.body')}
      onClose={useDiscardClockEvent(draft)}
      footer={
        <>
          <Button
            size="large"
            label={t('clock.earlyClockOut.confirm', { time: draft.occurredAt })}
            onPress={() => locateDraft(draft)}
          />
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={() => queue.removeEvent(draft.eventId)}
          />
        </>
      }
    />
  );
}
