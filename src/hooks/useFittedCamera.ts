import { useState } from 'react';

import type { Position } from '@/types/geo';
import { fitCamera, hasExtentChanged, type MapCamera } from '@/utils/mapCamera';

/** Returns a camera around `positions`. A small change in them leaves the user's own zoom alone. */
export function useFittedCamera(positions: Position[]): { camera: MapCamera; recenterMap(): void } {
  const [fit, setFit] = useState(() => ({ positions, camera: fitCamera(positions) }));
  const recenterMap = (): void => setFit({ positions, camera: fitCamera(positions) });
  if (hasExtentChanged(fit.positions, positions)) recenterMap();
  return { camera: fit.camera, recenterMap };
}
