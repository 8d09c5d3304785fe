import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { OpenTripFormValues } from '@/utils/tripForm';

export function RouteField(): ReactNode {
  return (
    <TextField<OpenTripFormValues>
      name="description"
      label="Route or venue"
      placeholder="Where you're going, which way, and who you're meeting"
      multiline
    />
  );
}

export function GearNotesField(): ReactNode {
  return (
    <TextField<OpenTripFormValues>
      name="gear_notes"
      label="Vehicle and gear notes"
      placeholder="Car rego, clothing, beacon, medical needs"
      multiline
    />
  );
}
