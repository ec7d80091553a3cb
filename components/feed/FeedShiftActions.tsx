import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useAcceptShift, useRestoreShift, useSkipShift } from '@/hooks/feed';
import { useIsOnline } from '@/hooks/network';
import { useDeclineOffer } from '@/hooks/offers';
import type { ApiError } from '@/lib/api/api-error';
import type { FeedShift } from '@/shared/schemas/feed';
import type { AcceptOutcome } from './AcceptOutcomeOverlay';

interface SecondaryButtonProps {
  shift: FeedShift;
  size?: 'medium' | 'large';
  isSkipped?: boolean;
  /** Called after a skip or a decline. */
  onDismissed?: () => void;
}

interface FeedShiftActionsProps extends SecondaryButtonProps {
  /** The screen shows the outcome, because an accepted shift's card unmounts. */
  onOutcome: (outcome: AcceptOutcome) => void;
}

function SecondaryButton({ shift, size, isSkipped, onDismissed }: SecondaryButtonProps): ReactNode {
  const { t } = useTranslation();
  const options = {
    decline: { label: t('feed.decline'), action: useDeclineOffer(), onSuccess: onDismissed },
    restore: { label: t('feed.skipped.restore'), action: useRestoreShift(), onSuccess: undefined },
    skip: { label: t('feed.skip'), action: useSkipShift(), onSuccess: onDismissed },
  };
  const skipOption = isSkipped ? options.restore : options.skip;
  const { label, action, onSuccess } = shift.offeredToId ? options.decline : skipOption;
  return (
    <Button
      variant="secondary"
      size={size}
      label={label}
      isLoading={action.isPending}
      onPress={() => action.run(shift.id, { onSuccess })}
    />
  );
}

/** Accept, beside Skip, Restore or Decline. */
export function FeedShiftActions({ onOutcome, ...props }: FeedShiftActionsProps): ReactNode {
  const { t } = useTranslation();
  const acceptShift = useAcceptShift();
  const isOnline = useIsOnline();
  const { shift, size } = props;

  function showCredentialsNeeded(error: ApiError): boolean {
    if (error.code !== 'credentials_needed') return false;
    onOutcome({ type: 'credentials_needed', shift });
    return true;
  }

  return (
    <Row wrap>
      <SecondaryButton {...props} />
      <Button
        fill
        size={size}
        label={t(size === 'large' ? 'feed.acceptShift' : 'feed.accept')}
        isDisabled={!isOnline}
        isLoading={acceptShift.isPending}
        onPress={() =>
          acceptShift.run(shift, {
            onSuccess: () => onOutcome({ type: 'booked', shift }),
            onError: showCredentialsNeeded,
          })
        }
      />
    </Row>
  );
}
