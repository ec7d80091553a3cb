import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useApiForm } from '@/hooks/api-form';
import { useAnswerTicket } from '@/hooks/support';
import { answerTicketSchema, type CoordinatorTicket } from '@/shared/schemas/support';

interface AnswerSheetProps {
  ticket: CoordinatorTicket;
  onClose: () => void;
  onSuccess?: () => void;
}

export function AnswerSheet({ ticket, onClose, onSuccess }: AnswerSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: answerTicketSchema,
    defaultValues: { answer: '' },
    action: useAnswerTicket(ticket.id),
    onSuccess: () => {
      onClose();
      onSuccess?.();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('support.answer.title', { name: ticket.author.name })}
      body={t('support.answer.body')}
      submitLabel={t('support.answer.submit')}
      onClose={onClose}
    >
      <Banner icon="message-square" tone="neutral" body={ticket.message} />
      <TextField control={form.control} name="answer" label={t('support.answer.label')} multiline />
    </FormSheet>
  );
}
