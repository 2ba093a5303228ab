import { type Ref, useLayoutEffect, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';
import type { Times } from '../../domain/timetable/timeText';
import { END_MARGIN, heightOf, hourHeightToFit } from './geometry';

/** The headers and the tab bar. Until the grid is measured, it is drawn for the rest of the window. */
const USUAL_SURROUNDINGS = 214;

interface FittedHours {
  hourHeight: number;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
}

/** Scales and scrolls a grid of `range` so that its `busy` hours fill it, with `reveal` in sight. */
export function useFittedHours(
  range: Times,
  busy: Times,
  reveal: Times | undefined,
  knownHeight?: number,
): FittedHours {
  const windowHeight = useWindowDimensions().height;
  // Measured once for a window, so that a passing note or Undo doesn't move a slot under a finger.
  const [measured, setMeasured] = useState<{ height: number; windowHeight: number }>();
  const height = knownHeight ?? measured?.height ?? windowHeight - USUAL_SURROUNDINGS;
  const hourHeight = hourHeightToFit(busy, height);

  const yOf = (minutes: number): number => heightOf(minutes - range.startMinutes, hourHeight);
  const revealY = reveal
    ? Math.min(yOf(reveal.startMinutes), yOf(reveal.endMinutes) + 2 * END_MARGIN - height)
    : 0;
  const y = Math.max(yOf(busy.startMinutes), revealY);

  const scroll = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  useLayoutEffect(() => {
    scroll.current?.scrollTo({ y, animated: false });
  }, [y, reveal]);

  return {
    hourHeight,
    scrollProps: {
      ref: scroll,
      onLayout({ nativeEvent: { layout } }) {
        if (layout.height > 0 && measured?.windowHeight !== windowHeight)
          setMeasured({ height: layout.height, windowHeight });
      },
      // A scroll falls short until the content has its new height.
      onContentSizeChange(_width, newHeight) {
        if (newHeight !== contentHeight.current) scroll.current?.scrollTo({ y, animated: false });
        contentHeight.current = newHeight;
      },
    },
  };
}
