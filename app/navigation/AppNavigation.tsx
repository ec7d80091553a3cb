import { createStaticNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { QueryFallback } from '@/components/ui/QueryView';
import { useSession } from '@/hooks/session';
import { UserContext } from '@/hooks/user';
import { useServices } from '@/lib/device/services';
import { i18n } from '@/lib/i18n';
import { createNavigationTheme } from '@/lib/theme/library-themes';
import { useColors } from '@/lib/theme/use-colors';
import { LINK_PREFIX } from '@/shared/links';
import type { User } from '@/shared/schemas/auth';
import { StandaloneView } from '../StandaloneView';
import { getFirstScreenName } from './first-screen';
import type { LinkHandlers } from './link-handlers';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

interface NavigationProps {
  linkHandlers: LinkHandlers;
}

function UserNavigation({
  user,
  linkHandlers,
}: NavigationProps & { user: User | null }): ReactNode {
  const services = useServices();
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const initialRouteName = getFirstScreenName(user);
  const handlers = user ? linkHandlers.signedIn : linkHandlers.signedOut;
  // `initialRouteName` gives a screen that a link opens at launch a screen to go back to.
  const linking = useMemo(
    () => ({ prefixes: [LINK_PREFIX], config: { initialRouteName }, ...handlers }),
    [initialRouteName, handlers],
  );

  return (
    <UserContext value={user}>
      <Navigation theme={theme} linking={linking} onReady={() => services.hideSplashScreen()} />
    </UserContext>
  );
}

function SignedInNavigation(props: NavigationProps): ReactNode {
  const { api } = useSession();
  const userQuery = useQuery({ queryKey: ['/me'], queryFn: () => api.get<User>('/me') });
  const language = userQuery.data?.language;

  useLayoutEffect(() => {
    if (language) void i18n.changeLanguage(language);
  }, [language]);

  if (userQuery.data) return <UserNavigation {...props} user={userQuery.data} />;
  return (
    <StandaloneView>
      <QueryFallback query={userQuery} skeleton="cards" />
    </StandaloneView>
  );
}

export function AppNavigation(props: NavigationProps): ReactNode {
  const { isSignedIn } = useSession();
  return isSignedIn ? <SignedInNavigation {...props} /> : <UserNavigation {...props} user={null} />;
}
