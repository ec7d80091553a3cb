import type { MapProps } from '@/lib/device/map';
import type { ReactNode } from 'react';

export function FakeMap(_props: MapProps): ReactNode {
  return null;
}
