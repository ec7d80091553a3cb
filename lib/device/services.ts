import type { CreateAxiosDefaults } from 'axios';
import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';
import type { Clock } from '@/shared/clock';
import type { CalendarService } from './calendar';
import type { DateTimePickerProps } from './date-time-picker';
import type { DocumentService } from './documents';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { MapProps } from './map';
import type { NetworkService } from './network';
import type { PushService } from './push';
import type { ShareService } from './share';
import type { KeyValueStorage, TokenStore } from './storage';

/** Everything that the app needs from the device. An entry point passes it to <App>. */
export interface Services {
  apiConfig: CreateAxiosDefaults & { baseURL: string };
  clock: Clock;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  network: NetworkService;
  haptics: HapticsService;
  location: LocationService;
  documents: DocumentService;
  push: PushService;
  share: ShareService;
  calendar: CalendarService;
  /** Opens a web page, or a tel:, mailto: or maps address, in the app that handles it. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in a build without map keys. */
  Map: ComponentType<MapProps> | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
