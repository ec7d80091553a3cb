import { Fragment, type ReactElement, type ReactNode } from 'react';

interface ScreenLayoutProps {
  route: { params?: { id?: string } };
  children: ReactNode;
}

/**
 * A link to the screen that is already open only replaces its params. The key remounts that
 * screen, so that one record's draft or open sheet never applies to another record.
 */
export function ScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  return <Fragment key={route.params?.id}>{children}</Fragment>;
}
