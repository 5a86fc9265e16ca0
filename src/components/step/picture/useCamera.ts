import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { shallow } from 'zustand/shallow';

import { DEFAULT_CAMERA, type Camera } from '@/services/viewport/camera';

export interface CameraProps {
  camera: Camera;
  onCameraChange: (changes: Partial<Camera>) => void;
}

/** Returns to the default on each step, because only that is sure to show every new piece. */
export function useCamera(stepIndex: number, onActivity?: () => void): CameraProps {
  const [state, setState] = useState<{ stepIndex: number; camera: Camera }>();
  if (state && state.stepIndex !== stepIndex) {
    setState(undefined);
  }
  const camera = state?.camera ?? DEFAULT_CAMERA;

  const onCameraChange = useLatestCallback((changes: Partial<Camera>) => {
    const nextCamera = { ...camera, ...changes };
    if (!shallow(nextCamera, camera)) {
      setState({ stepIndex, camera: nextCamera });
    }
    onActivity?.();
  });

  return { camera, onCameraChange };
}
