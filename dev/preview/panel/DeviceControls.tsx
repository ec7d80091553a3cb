import { useState, type ReactNode } from 'react';
import { moveNorth } from '@/dev/factories/coordinates';
import { getDeviceState, updateDeviceState } from '../device-state';
import { getWorkCoordinates } from './dev-server-client';
import { PanelSection } from './PanelSection';

const POSITIONS = [
  { label: 'At the office', distanceMeters: 0 },
  { label: '2 km away', distanceMeters: 2000 },
];

export function DeviceControls(): ReactNode {
  const { isOnline, location, token } = getDeviceState();
  const [selectedDistance, setSelectedDistance] = useState<number>();

  async function moveDevice(distanceMeters: number): Promise<void> {
    const coordinates = moveNorth(await getWorkCoordinates(), distanceMeters);
    updateDeviceState({ location: { status: 'found', coordinates } });
    setSelectedDistance(distanceMeters);
  }

  return (
    <PanelSection title="Location and network">
      {POSITIONS.map(({ label, distanceMeters }) => (
        <button
          key={label}
          disabled={token === null}
          aria-pressed={location.status === 'found' && selectedDistance === distanceMeters}
          onClick={() => moveDevice(distanceMeters)}
        >
          {label}
        </button>
      ))}
      <button
        aria-pressed={location.status === 'denied'}
        onClick={() => updateDeviceState({ location: { status: 'denied' } })}
      >
        Denied
      </button>
      <button
        aria-pressed={!isOnline}
        onClick={() => updateDeviceState({ isOnline: !getDeviceState().isOnline })}
      >
        Offline
      </button>
    </PanelSection>
  );
}
