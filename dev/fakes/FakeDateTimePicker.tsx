import type { DateTimePickerProps } from '@/adapters/dateTimePicker';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { formatDuration } from '@/utils/formatTime';
import type { ReactNode } from 'react';

import { DevButton, DevGroup } from '../panel/controls';

const STEPS_MS = [5 * MINUTE_MS, HOUR_MS, DAY_MS];

export function FakeDateTimePicker({ value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <DevGroup title="Stand-in for the phone's picker">
      {STEPS_MS.flatMap((stepMs) => [-stepMs, stepMs]).map((offsetMs) => (
        <DevButton
          key={offsetMs}
          label={`${offsetMs < 0 ? '−' : '+'}${formatDuration(Math.abs(offsetMs))}`}
          onPress={() => onChange(value + offsetMs)}
        />
      ))}
    </DevGroup>
  );
}
