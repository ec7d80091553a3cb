import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import {
  useAvailabilityCalendar,
  useSearchRadiusText,
  useSetBroadcast,
} from '@/hooks/availability';
import { useCandidateProfile } from '@/hooks/user';

export function BroadcastSwitch(): ReactNode {
  const { t } = useTranslation();
  const { broadcastOn } = useCandidateProfile();
  const blocks = useAvailabilityCalendar().data?.blocks ?? [];
  // POST /availability can set `broadcast` on one block while `broadcastOn` is false.
  const isOn = broadcastOn || blocks.some((block) => block.broadcast);
  const distance = useSearchRadiusText();
  const setBroadcast = useSetBroadcast();
  return (
    <ListGroup>
      <SwitchRow
        icon="radio"
        tone={isOn ? 'info' : 'neutral'}
        title={t('availability.broadcast.title')}
        subtitle={t(isOn ? 'availability.broadcast.on' : 'availability.broadcast.off', {
          distance,
        })}
        isOn={isOn}
        isDisabled={setBroadcast.isPending}
        onChange={setBroadcast.run}
      />
    </ListGroup>
  );
}
