import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '@/components/form/ReasonField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useApiForm } from '@/hooks/api-form';
import { useDiscardClockEvent, useQueueDraft } from '@/hooks/clock';
import { useClockQueue } from '@/hooks/clock-queue';
import { useDistanceUnit } from '@/hooks/user';
import type { LocalClockEvent } from '@/lib/clock-queue/clock-queue';
import { useFormat } from '@/lib/i18n/use-format';
import { reasonBodySchema } from '@/shared/schemas/common';

interface OffSiteReasonSheetProps {
  draft: LocalClockEvent;
  distanceMeters: number;
}

/** Not a ReasonSheet: there a tap outside equals Cancel, and here it must not discard the draft. */
export function OffSiteReasonSheet({ draft, distanceMeters }: OffSiteReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distance = formatDistance(distanceMeters, useDistanceUnit());
  const queue = useClockQueue();
  const queueDraft = useQueueDraft();
  const discardDraft = useDiscardClockEvent(draft);
  const form = useApiForm({
    schema: reasonBodySchema,
    defaultValues: { reason: '' },
    action: { run: ({ reason }) => queueDraft({ ...draft, reason }), isPending: false },
  });
  const suggestions = [
    ...(draft.office.coordinatesConfirmed ? [] : [t('clock.offSite.atOffice')]),
    t('clock.offSite.secondLocation'),
    t('clock.offSite.wrongPosition'),
    ...(draft.type === 'clock_out' ? [t('clock.offSite.alreadyLeft')] : []),
  ];

  async function cancelDraft(): Promise<void> {
    if (await form.confirmDiscard()) await queue.removeEvent(draft.eventId);
  }

  return (
    <Sheet
      icon="map-pin"
      tone="warning"
      title={t('clock.offSite.title', { distance })}
      body={t(`clock.${draft.type}.offSite`, { time: draft.occurredAt })}
      onClose={discardDraft}
      footer={
        <>
          <Button size="large" label={t(`clock.${draft.type}.action`)} onPress={form.submit} />
          <Button variant="text" label={t('common.cancel')} onPress={cancelDraft} />
        </>
      }
    >
      <ReasonField
        form={form}
        suggestions={suggestions}
        placeholder={t('clock.offSite.reasonPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
