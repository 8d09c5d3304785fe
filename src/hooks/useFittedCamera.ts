import { useState } from 'react';

import type { Position } from '@/types/geo';
import { fitCamera, type MapCamera } from '@/utils/mapCamera';

/** Returns a camera that changes only when the extent of `positions` does, or on `recenterMap`. */
export function useFittedCamera(positions: Position[]): { camera: MapCamera; recenterMap(): void } {
  const fittedCamera = fitCamera(positions);
  const [camera, setCamera] = useState(fittedCamera);
  if (JSON.stringify(camera) !== JSON.stringify(fittedCamera)) setCamera(fittedCamera);
  return { camera, recenterMap: () => setCamera({ ...fittedCamera }) };
}
