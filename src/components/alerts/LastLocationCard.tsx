import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PIN_COLORS } from '@/adapters/map';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import { MapCard } from '@/components/ui/MapCard';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTripMap } from '@/hooks/useTripMap';
import type { Alert } from '@/types/api';
import { explainMissingLocation, listPingFacts } from '@/utils/alertText';
import { formatCoordinates } from '@/utils/formatText';
import { formatAge } from '@/utils/formatTime';
import { getStartPoint } from '@/utils/geo';

const PIN_LABELS = { start: 'Start', latest: 'Last location' };

export function LastLocationCard({ alert, now }: { alert: Alert; now: number }): ReactNode {
  const { sharing } = useServices().adapters;
  const toast = useToast();
  const ping = alert.last_ping;
  const { map } = useTripMap(alert.trip_id, alert, ping);

  return (
    <Card>
      <AppText role="heading" variant="section">
        {ping ? `Last known location, ${formatAge(ping.recorded_at, now)}` : 'No known location'}
      </AppText>
      <AppText selectable variant={ping ? 'strong' : 'body'}>
        {ping ? formatCoordinates(ping) : explainMissingLocation(alert)}
      </AppText>
      <MapCard map={map} />
      <View aria-hidden className="flex-row gap-4">
        {map.pins?.map(({ kind }) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className="h-3 w-3 rounded-full" style={{ backgroundColor: PIN_COLORS[kind] }} />
            <AppText variant="caption" color="secondary">
              {PIN_LABELS[kind]}
            </AppText>
          </View>
        ))}
      </View>
      {ping && <FactList facts={listPingFacts(ping)} />}
      <Button
        variant="tinted"
        icon={MapIcon}
        label={ping ? 'Open in Maps' : 'Open start point in Maps'}
        onPress={() => sharing.openInMaps(ping ?? getStartPoint(alert)).catch(toast.showError)}
      />
    </Card>
  );
}
