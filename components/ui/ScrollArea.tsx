import { createContext, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme/tokens';
import { useRefreshControl } from './use-refresh-control';

interface ScrollControls {
  /** Scrolls by the least distance that makes `view` visible. */
  scrollIntoView: (view: View | null) => void;
  /** Also repeats that when the keyboard resizes the viewport. Returns the cleanup function. */
  keepInView: (view: View | null) => () => void;
}

/** Null outside a ScrollArea. */
export const ScrollControlsContext = createContext<ScrollControls | null>(null);

interface ScrollAreaProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The padded, scrolling body of a screen or sheet. */
export function ScrollArea({ onRefresh, children }: ScrollAreaProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const hasScrolledRef = useRef(false);

  const controls = useMemo<ScrollControls>(() => {
    function scrollIntoView(view: View | null): void {
      const viewport = viewportRef.current;
      if (!view || !contentRef.current || viewport.height === 0) return;
      // When several fields get an error at once, the first one is shown.
      if (hasScrolledRef.current) return;
      hasScrolledRef.current = true;
      queueMicrotask(() => {
        hasScrolledRef.current = false;
      });

      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + spacing.lg - viewport.height;
        const maxOffset = top - spacing.sm;
        // A view taller than the viewport shows its end, where the caret and the error are.
        const offset = Math.max(0, minOffset, Math.min(maxOffset, viewport.top));
        if (offset !== viewport.top) scrollViewRef.current?.scrollTo({ y: offset });
      });
    }

    function keepInView(view: View | null): () => void {
      focusedViewRef.current = view;
      scrollIntoView(view);
      return () => {
        if (focusedViewRef.current === view) focusedViewRef.current = null;
      };
    }

    return { scrollIntoView, keepInView };
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        controls.scrollIntoView(focusedViewRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollControlsContext value={controls}>{children}</ScrollControlsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
