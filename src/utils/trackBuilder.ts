import { SECOND_MS } from '@/constants/time';
import type { LocationFix, Position } from '@/types/geo';

import { measureDistanceM, toPosition } from './geo';

/** About 250 km/h, which is above skiing and driving speeds. */
const MAX_SPEED_M_PER_S = 70;
/** Two, so that a first fix is still a candidate after one jump. */
const MAX_CANDIDATE_COUNT = 2;
const MAX_PREVIEW_POINT_COUNT = 1000;

export interface AcceptedFix extends LocationFix {
  segmentIndex: number;
}

export interface TrackProgress {
  pointCount: number;
  lengthKm: number;
  previewLine: Position[];
}

/** Filters a stream of fixes and keeps running totals, in constant time per fix. */
export class TrackBuilder {
  private lastFix: AcceptedFix | null = null;
  /** Recent fixes that cannot follow `lastFix`. One is accepted if a later fix agrees with it. */
  private candidates: LocationFix[] = [];
  private pointCount = 0;
  private lengthM = 0;
  private previewLine: Position[] = [];
  private previewStep = 1;

  /** Returns the fixes that this one adds to the track. */
  addFix(fix: LocationFix): AcceptedFix[] {
    if (this.lastFix?.timestamp === fix.timestamp) return [];
    const acceptedFixes = this.selectFixes(fix);
    this.candidates =
      acceptedFixes.length > 0 ? [] : [...this.candidates, fix].slice(-MAX_CANDIDATE_COUNT);
    acceptedFixes.forEach((acceptedFix) => this.appendFix(acceptedFix));
    return acceptedFixes;
  }

  getProgress(): TrackProgress {
    return {
      pointCount: this.pointCount,
      lengthKm: this.lengthM / 1000,
      previewLine: this.lastFix ? [...this.previewLine, toPosition(this.lastFix)] : [],
    };
  }

  private selectFixes(fix: LocationFix): AcceptedFix[] {
    if (this.lastFix && isReachable(this.lastFix, fix)) {
      return [{ ...fix, segmentIndex: this.lastFix.segmentIndex }];
    }
    // Two fixes that agree start a new segment, so the jump to them adds no length.
    const candidate = this.candidates.findLast(
      (other) => other.timestamp !== fix.timestamp && isReachable(other, fix),
    );
    const segmentIndex = this.lastFix ? this.lastFix.segmentIndex + 1 : 0;
    return candidate ? [candidate, fix].map((each) => ({ ...each, segmentIndex })) : [];
  }

  private appendFix(fix: AcceptedFix): void {
    if (this.lastFix?.segmentIndex === fix.segmentIndex) {
      this.lengthM += measureDistanceM(this.lastFix, fix);
    }
    if (this.pointCount % this.previewStep === 0) this.previewLine.push(toPosition(fix));
    if (this.previewLine.length >= MAX_PREVIEW_POINT_COUNT) {
      this.previewLine = this.previewLine.filter((_, index) => index % 2 === 0);
      this.previewStep *= 2;
    }
    this.pointCount += 1;
    this.lastFix = fix;
  }
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const elapsedSeconds = Math.max(1, Math.abs(to.timestamp - from.timestamp) / SECOND_MS);
  return measureDistanceM(from, to) <= MAX_SPEED_M_PER_S * elapsedSeconds;
}
