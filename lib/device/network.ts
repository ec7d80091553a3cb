import { addEventListener } from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetwork: NetworkService = {
  // `isConnected` is null while the state is unknown, which must not disable the app.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
