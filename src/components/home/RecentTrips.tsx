import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ACTIVITY_DETAILS } from '@/constants/activities';
import { useServices } from '@/hooks/useServices';
import { useOpenPlanner } from '@/hooks/useTripPlanForm';
import { useRecentTrips } from '@/hooks/useTrips';
import type { Trip } from '@/types/api';
import { formatNameList, getFirstName, joinDetails } from '@/utils/formatText';
import { formatDate } from '@/utils/formatTime';
import { buildRepeatForm } from '@/utils/tripForm';

export function RecentTrips(): ReactNode {
  const { clock } = useServices();
  const { data: trips, isError, refetch } = useRecentTrips();
  const openPlanner = useOpenPlanner();
  if (trips ? trips.length === 0 : !isError) return null;

  return (
    <Section title="Recent trips">
      <RowCard>
        {!trips && (
          <ListRow
            title="Couldn't load recent trips"
            subtitle="Tap to try again"
            onPress={refetch}
          />
        )}
        {trips?.map((trip) => (
          <ListRow
            key={trip.id}
            icon={ACTIVITY_DETAILS[trip.activity].icon}
            title={trip.title}
            subtitle={joinDetails(
              trip.ended_at && formatDate(trip.ended_at),
              describeOutcome(trip),
            )}
            trailing={
              <Button
                variant="tinted"
                label="Plan again"
                accessibilityLabel={`Plan again: ${trip.title}`}
                onPress={() => openPlanner(buildRepeatForm(trip, clock.getNow()))}
              />
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

function describeOutcome({ status, contacts }: Trip): string {
  if (status === 'returned') return 'Back safe';
  if (status === 'cancelled') return 'Cancelled';
  const names = contacts.map(
    (contact) =>
      getFirstName(contact.display_name) + (contact.acknowledged_at ? ' (acknowledged)' : ''),
  );
  return `Safe after an alert to ${formatNameList(names) || 'your contacts'}`;
}
