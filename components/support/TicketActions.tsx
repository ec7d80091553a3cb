import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useDeclineCancellation, useReleaseCancellation } from '@/hooks/support';
import type { CoordinatorTicket } from '@/shared/schemas/support';
import { AnswerSheet } from './AnswerSheet';

interface TicketActionsProps {
  ticket: CoordinatorTicket;
  size?: 'large';
  onSuccess?: () => void;
}

function CancellationActions({ ticket, size, onSuccess }: TicketActionsProps): ReactNode {
  const { t } = useTranslation();
  const releaseCancellation = useReleaseCancellation(ticket.id);
  const declineCancellation = useDeclineCancellation(ticket.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name } = ticket.author;

  function confirmRelease(): void {
    const confirmation = {
      title: t('support.release.title', { name }),
      body: t('support.release.body'),
      confirmLabel: t('support.release.confirm'),
    };
    releaseCancellation.confirmAndRun(confirmation, undefined, { onSuccess });
  }

  return (
    <Row wrap>
      <Button
        variant="secondary"
        size={size}
        label={t('support.decline.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        fill
        size={size}
        label={t('support.release.action')}
        isLoading={releaseCancellation.isPending}
        onPress={confirmRelease}
      />
      {isSheetOpen && (
        <ReasonSheet
          action={declineCancellation}
          icon="x-circle"
          tone="error"
          title={t('support.decline.title')}
          body={t('support.decline.body', { name })}
          submitLabel={t('support.decline.submit')}
          isDestructive
          onClose={() => setIsSheetOpen(false)}
          onSuccess={onSuccess}
        />
      )}
    </Row>
  );
}

function AnswerButton({ ticket, size, onSuccess }: TicketActionsProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant={size === 'large' ? 'primary' : 'tonal'}
        size={size}
        label={t('support.answer.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AnswerSheet ticket={ticket} onClose={() => setIsSheetOpen(false)} onSuccess={onSuccess} />
      )}
    </>
  );
}

/** The buttons that close an open ticket. */
export function TicketActions(props: TicketActionsProps): ReactNode {
  return props.ticket.type === 'late_cancellation' ? (
    <CancellationActions {...props} />
  ) : (
    <AnswerButton {...props} />
  );
}
