import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useApiForm } from '@/hooks/api-form';
import { useReplyToDispute } from '@/hooks/bookings';
import { disputeReplySchema, type TimeEntry } from '@/shared/schemas/time-entries';

interface DisputeReplySheetProps {
  entry: TimeEntry;
  onClose: () => void;
}

export function DisputeReplySheet({ entry, onClose }: DisputeReplySheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: disputeReplySchema,
    defaultValues: { reply: entry.disputeReply ?? '' },
    action: useReplyToDispute(entry.id),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      icon="message-square"
      title={t('timesheets.reply.title')}
      body={t('timesheets.reply.body')}
      submitLabel={t('timesheets.reply.submit')}
      onClose={onClose}
    >
      {entry.disputeReason !== null && (
        <Banner
          icon="home"
          tone="neutral"
          body={t('timesheets.quote', { text: entry.disputeReason })}
        />
      )}
      <TextField
        control={form.control}
        name="reply"
        label={t('timesheets.statements.ownReply')}
        multiline
      />
    </FormSheet>
  );
}
