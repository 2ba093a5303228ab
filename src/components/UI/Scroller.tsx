import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';
import { space } from '../../constants/metrics';

/** Room kept around a revealed view: its label above, and its error or answer below. */
const ABOVE = 96;
const BELOW = 40;

const RevealContext = createContext<(view: HostInstance | null) => void>(() => undefined);

/** Scrolls a view of the screen into sight. Of several asked for at once, the first wins. */
export const useReveal = (): ((view: HostInstance | null) => void) => useContext(RevealContext);

/** A screen's scrolling body. It keeps the focused field in sight as the keyboard shrinks it. */
export function Scroller({
  ref,
  children,
  contentContainerStyle,
  onLayout,
  onScroll,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);
  const content = useRef<View>(null);
  const port = useRef({ top: 0, height: 0, revealing: false });

  const reveal = useCallback((view: HostInstance | null): void => {
    if (!view || !content.current || port.current.revealing) return;
    port.current.revealing = true;
    queueMicrotask(() => (port.current.revealing = false));
    view.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: visible } = port.current;
      const overhang = y + height + BELOW - (top + visible);
      if (y < top) scroll.current?.scrollTo({ y: Math.max(0, y - ABOVE), animated: false });
      else if (overhang > 0)
        scroll.current?.scrollTo({ y: Math.min(y, top + overhang), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      {...scrollProps}
      onScroll={(event) => {
        onScroll?.(event);
        port.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        onLayout?.(event);
        const { layout } = event.nativeEvent;
        const shrank = layout.height > 0 && layout.height < port.current.height;
        port.current.height = layout.height;
        // The web's TextInput lacks this method; a browser keeps its own caret in sight.
        if (shrank) reveal(TextInput.State.currentlyFocusedInput?.() ?? null);
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
});
