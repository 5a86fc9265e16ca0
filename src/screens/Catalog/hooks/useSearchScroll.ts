import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Blueprint } from '@/types/records';

interface SearchScroll {
  /** Lets the search field stay at the top of the viewport, however few results remain. */
  minContentHeight: number;
  measureViewport: (event: LayoutChangeEvent) => void;
  /** For the view that holds everything above the search field. */
  measureOverview: (event: LayoutChangeEvent) => void;
  scrollToSearch: () => void;
}

/** Scrolls the search field to the top when the keyboard opens, so that results show above it. */
export function useSearchScroll(
  gridRef: RefObject<FlashListRef<Blueprint[]> | null>,
): SearchScroll {
  const isMotionReduced = useReducedMotion();
  const viewport = useLayoutSize();
  const overview = useLayoutSize();
  const overviewHeight = overview.size?.height ?? 0;

  const scrollToSearch = useCallback(() => {
    gridRef.current?.scrollToOffset({ offset: overviewHeight, animated: !isMotionReduced });
  }, [gridRef, overviewHeight, isMotionReduced]);

  useFocusEffect(
    useCallback(() => {
      const subscription = KeyboardEvents.addListener('keyboardWillShow', scrollToSearch);
      return () => subscription.remove();
    }, [scrollToSearch]),
  );

  return {
    minContentHeight: overviewHeight + (viewport.size?.height ?? 0),
    measureViewport: viewport.onLayout,
    measureOverview: overview.onLayout,
    scrollToSearch,
  };
}
