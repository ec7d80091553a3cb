import type { ComponentType } from 'react';
import type { Coordinates } from '@/shared/rules/distance';
import type { BuildSettings } from './build-settings';

/** The map fills its parent. */
export interface MapProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Makes the pin movable. Without it, the map is a still picture. */
  onCoordinatesChange?: (coordinates: Coordinates) => void;
}

export function createDeviceMap(_settings: BuildSettings): ComponentType<MapProps> | null {
  return null;
}
