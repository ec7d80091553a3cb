import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { Column } from './Stack';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Renders overlays above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <Column fill collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Column>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** Moves a sheet or dialog to the OverlayHost, with the navigation object of its screen. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const navigation = useContext(NavigationContext);
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Portal>
  );
}
