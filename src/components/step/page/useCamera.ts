import { useState } from 'react';

import { DEFAULT_CAMERA, type Camera } from '@/services/viewport/camera';

/** Returns to the default on each step, because only that is sure to show every new piece. */
export function useCamera(stepIndex: number): [Camera, (camera: Camera) => void] {
  const [state, setState] = useState<{ stepIndex: number; camera: Camera }>();
  if (state && state.stepIndex !== stepIndex) {
    setState(undefined);
  }
  return [state?.camera ?? DEFAULT_CAMERA, (camera) => setState({ stepIndex, camera })];
}
