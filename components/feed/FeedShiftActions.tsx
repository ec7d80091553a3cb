import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import type { ApiAction } from '@/hooks/api-action';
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
  const declineOffer = useDeclineOffer();
  const restoreShift = useRestoreShift();
  const skipShift = useSkipShift();

  function renderButton(
    label: string,
    action: ApiAction<string>,
    onSuccess?: () => void,
  ): ReactNode {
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

  if (shift.offeredToId) return renderButton(t('feed.decline'), declineOffer, onDismissed);
  if (isSkipped) return renderButton(t('feed.skipped.restore'), restoreShift);
  return renderButton(t('feed.skip'), skipShift, onDismissed);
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
