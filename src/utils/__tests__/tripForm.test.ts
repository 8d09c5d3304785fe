import { HOUR_MS } from '@/constants/time';

import { NOW, POINT_A } from '../../../test/factories';
import { buildFormFromWalk } from '../tripForm';

test.each([
  [8, 1, 2.5],
  [8, 5, 4.5],
  [6, null, 2.5],
  [null, 3, 2],
  [26, 5, 27.5],
])('a walk of %s km at grade %s is due in %s hours', (length_km, grade, expectedHours) => {
  const form = buildFormFromWalk({ id: 'walk', name: 'Walk', ...POINT_A, length_km, grade }, NOW);

  expect((form.due_at - NOW) / HOUR_MS).toBe(expectedHours);
});
