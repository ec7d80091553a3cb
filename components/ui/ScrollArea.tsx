import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme/tokens';
import { useRefreshControl } from './use-refresh-control';

/** Scrolls the enclosing ScrollArea by the least distance that makes `view` visible. */
export const ScrollIntoViewContext = createContext<(view: View | null) => void>(() => {});

interface ScrollAreaProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The padded, scrolling body of a screen or sheet. */
export function ScrollArea({ onRefresh, children }: ScrollAreaProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const hasScrolledRef = useRef(false);

  const scrollIntoView = useCallback((view: View | null) => {
    // When several fields get an error at once, the first one is shown.
    if (!view || !contentRef.current || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    queueMicrotask(() => {
      hasScrolledRef.current = false;
    });

    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.lg - viewport.height;
      const maxOffset = top - spacing.sm;
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.top))),
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
