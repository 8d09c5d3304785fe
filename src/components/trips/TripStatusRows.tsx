import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useCurrentMinute } from '@/hooks/useClockValue';
import type { Trip } from '@/types/api';
import { formatNameList } from '@/utils/formatText';
import { formatAge, formatTimeAndDay } from '@/utils/formatTime';
import { getAlertTime } from '@/utils/openTrip';

import { EditTripSheet } from './EditTripSheet';

/** What the server holds for an open trip: who it alerts, and the last location. */
export function TripStatusRows({ trip }: { trip: Trip }): ReactNode {
  const now = useCurrentMinute();
  const [isEditing, setIsEditing] = useState(false);
  const isAlerted = trip.status === 'alerted';
  return (
    <View>
      {isAlerted &&
        trip.contacts.map((contact) => (
          <ListRow
            key={contact.contact_id}
            leading={<Avatar name={contact.display_name} />}
            title={contact.display_name}
            {...describeDelivery(contact, now)}
          />
        ))}
      {!isAlerted && trip.contacts.length > 0 && (
        <ListRow
          icon={Bell}
          title={formatNameList(trip.contacts.map((contact) => contact.display_name))}
          subtitle={`Will be alerted at ${formatTimeAndDay(getAlertTime(trip), now)}`}
        />
      )}
      <ListRow {...describeLocation(trip, now)} />
      <ListRow
        icon={Pencil}
        title="Edit trip"
        subtitle={isAlerted ? 'Route, notes and sharing' : 'Route, notes, contacts and sharing'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditTripSheet trip={trip} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

function describeDelivery(contact: Trip['contacts'][number], now: number): Partial<ListRowProps> {
  if (contact.acknowledged_at) {
    return {
      subtitle: `Acknowledged at ${formatTimeAndDay(contact.acknowledged_at, now)}`,
      subtitleColor: 'success',
    };
  }
  if (contact.delivery_status === 'sent') return { subtitle: 'Alert sent, not acknowledged yet' };
  if (contact.delivery_status === 'failed')
    return { subtitle: "Alert couldn't be sent", subtitleColor: 'danger' };
  return { subtitle: 'Alert waiting to be sent', subtitleColor: 'warning' };
}

function describeLocation({ share_location, last_ping }: Trip, now: number): ListRowProps {
  const receipt =
    last_ping &&
    `Received ${formatAge(last_ping.received_at, now)}, recorded at ${formatTimeAndDay(last_ping.recorded_at, now)}`;
  if (!share_location) {
    return {
      icon: MapPinOff,
      title: 'Location sharing is off',
      subtitle: last_ping ? 'Earlier locations stay with the trip' : undefined,
    };
  }
  return receipt
    ? { icon: MapPin, title: 'Last location on the server', subtitle: receipt }
    : { icon: MapPinOff, title: 'No location has reached the server' };
}
