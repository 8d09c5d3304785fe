import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContactRequestCard } from '@/components/contacts/ContactRequestCard';
import { TestAlertNotice } from '@/components/contacts/TestAlertNotice';
import { AccountPrompts } from '@/components/home/AccountPrompts';
import { AlertCheckFailedNotice, OpenAlerts, ResolvedAlerts } from '@/components/home/HomeAlerts';
import { HomeHeader } from '@/components/home/HomeHeader';
import { MainTripCard } from '@/components/home/MainTripCard';
import { PlannedTripCard } from '@/components/home/PlannedTripCard';
import { RecentTrips } from '@/components/home/RecentTrips';
import { PushNotice } from '@/components/permissions/PushNotice';
import { QueuedCommandNotices } from '@/components/trips/QueuedCommandNotices';
import { RejectionNotices } from '@/components/trips/RejectionNotices';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Section } from '@/components/ui/Section';
import { useAlerts } from '@/hooks/useAlerts';
import { useContacts } from '@/hooks/useContacts';
import { useDeviceState, useServices } from '@/hooks/useServices';
import { usePlannedTrips } from '@/hooks/useTrips';

export default function HomeScreen(): ReactNode {
  const { cache } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useDeviceState('isOnline');
  const { data: alerts = [], isError: hasAlertCheckFailed } = useAlerts();
  const contacts = useContacts().data;
  const plannedTrips = usePlannedTrips();
  const refresh = useMutation({ mutationFn: () => cache.client.invalidateQueries() });

  return (
    <View className="flex-1 bg-page">
      {isFocused && <StatusBar style="light" />}
      <View className="bg-brand-deep" style={{ height: insets.top }} />
      <OfflineBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.mutate} />
        }
      >
        <HomeHeader />
        <View className="-mt-8 gap-3 px-5 pb-6">
          <OpenAlerts alerts={alerts} />
          <RejectionNotices />
          <QueuedCommandNotices />
          <MainTripCard />
          {hasAlertCheckFailed && isOnline && <AlertCheckFailedNotice onRetry={refresh.mutate} />}
          {contacts?.incoming.map((link) => (
            <ContactRequestCard key={link.id} link={link} />
          ))}
          {contacts?.accepted.map(
            (link) => link.has_unconfirmed_test && <TestAlertNotice key={link.id} link={link} />,
          )}
          <PushNotice />
          {plannedTrips.length > 0 && (
            <Section title="Planned trips">
              {plannedTrips.map((trip) => (
                <PlannedTripCard key={trip.id} trip={trip} />
              ))}
            </Section>
          )}
          <AccountPrompts />
          <ResolvedAlerts alerts={alerts} />
          <RecentTrips />
        </View>
      </ScrollView>
    </View>
  );
}
