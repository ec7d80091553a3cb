import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { UserContext } from '@/hooks/user';
import { Column } from './Stack';

/** The ids of the open overlays, with the topmost last, and their setter. */
const OverlayIdsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => {},
]);

/** Renders overlays above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayIdsContext value={[overlayIds, setOverlayIds]}>
      <Portal.Host>
        <Column fill collapsable={false} aria-hidden={overlayIds.length > 0}>
          {children}
        </Column>
      </Portal.Host>
    </OverlayIdsContext>
  );
}

interface OverlayProps {
  /** Called for a tap on the backdrop and for Android's back button. */
  onDismiss: () => void;
  /** The style of the area around the content, which is centered by default. */
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal in the OverlayHost, with the user and the navigation object of its screen. */
export function Overlay({ onDismiss, style, contentStyle, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const user = useContext(UserContext);
  const navigation = useContext(NavigationContext);
  const [overlayIds, setOverlayIds] = useContext(OverlayIdsContext);
  const isCovered = overlayIds.slice(0, -1).includes(id);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Column fill collapsable={false} aria-hidden={isCovered}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={style}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          <UserContext value={user}>
            <NavigationContext value={navigation}>{children}</NavigationContext>
          </UserContext>
        </Modal>
      </Column>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // On iOS, Paper renders two nested views and gives `flexShrink` to the outer one only.
  // `maxHeight` limits the inner one, so that tall content scrolls instead of leaving the screen.
  content: { flexShrink: 1, maxHeight: '100%' },
});
