import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { useSearchRadiusText, useSetBroadcast } from '@/hooks/availability';
import { useCandidateProfile } from '@/hooks/user';

export function BroadcastSwitch(): ReactNode {
  const { t } = useTranslation();
  const { broadcastOn } = useCandidateProfile();
  const distance = useSearchRadiusText();
  const setBroadcast = useSetBroadcast();
  return (
    <ListGroup>
      <SwitchRow
        icon="radio"
        tone={broadcastOn ? 'info' : 'neutral'}
        title={t('availability.broadcast.title')}
        subtitle={t(broadcastOn ? 'availability.broadcast.on' : 'availability.broadcast.off', {
          distance,
        })}
        isOn={broadcastOn}
        isDisabled={setBroadcast.isPending}
        onChange={setBroadcast.run}
      />
    </ListGroup>
  );
}
