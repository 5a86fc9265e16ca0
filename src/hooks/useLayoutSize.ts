import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/services/diagram/rectangle';

interface LayoutSize {
  /** Undefined until the view has been laid out. Keeps its reference until it changes. */
  size: Size | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size>();

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isVisible = width > 0 && height > 0;
    if (isVisible && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return { size, onLayout };
}
