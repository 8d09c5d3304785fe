import { buildFix, POINT_A, POINT_B } from '../../../test/factories';
import { TrackBuilder } from '../trackBuilder';

const ORIGIN = { lat: 0, lng: 0 };
const moveSouth = (distanceKm) => ({ lat: POINT_A.lat - distanceKm / 111.195 });

function buildProgress(fixes) {
  const builder = new TrackBuilder();
  fixes.forEach((fix) => builder.addFix(fix));
  return builder.getProgress();
}

test.each([
  ['a jump in the middle', [buildFix(0), buildFix(30, ORIGIN), buildFix(60, POINT_B)], 0.111],
  ['a jump at the start', [buildFix(0, ORIGIN), buildFix(30), buildFix(60, POINT_B)], 0.111],
  ['a jump at the end', [buildFix(0), buildFix(30, POINT_B), buildFix(60, ORIGIN)], 0.111],
  ['driving at 120 km/h', [buildFix(0), buildFix(30, moveSouth(1)), buildFix(60, moveSouth(2))], 2],
  ['an hour without reception', [buildFix(0), buildFix(5), buildFix(3605, moveSouth(4))], 4],
  [
    'a lasting shift in position',
    [buildFix(0), buildFix(5), buildFix(10, moveSouth(9)), buildFix(15, moveSouth(9.1))],
    0.1,
  ],
])('a track with %s has the true length', (_, fixes, expectedKm) => {
  expect(buildProgress(fixes).lengthKm).toBeCloseTo(expectedKm, 3);
});

test('the preview line stays bounded on a long recording', () => {
  const progress = buildProgress(Array.from({ length: 50_000 }, (_, second) => buildFix(second)));

  expect(progress.pointCount).toBe(50_000);
  expect(progress.previewLine.length).toBeLessThanOrEqual(1000);
});
