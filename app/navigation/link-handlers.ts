import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

export type LinkHandlers = Record<
  'signedOut' | 'signedIn',
  Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'>
>;

/**
 * Holds the launch link, or a link that arrives while signed out, until a signed-in navigator
 * mounts. It opens once: React Navigation's default would open the launch link again after every
 * sign-in and every reload from the error boundary.
 */
export function createLinkHandlers(): LinkHandlers {
  let pendingLink = Linking.getInitialURL();
  return {
    signedOut: {
      getInitialURL: () => null,
      subscribe() {
        const subscription = Linking.addEventListener('url', ({ url }) => {
          pendingLink = Promise.resolve(url);
        });
        return () => subscription.remove();
      },
    },
    signedIn: {
      getInitialURL() {
        const link = pendingLink;
        pendingLink = Promise.resolve(null);
        return link;
      },
    },
  };
}
