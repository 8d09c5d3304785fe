import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { useDeviceState, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { canUseLocation } from '@/services/locationTask';

import { findLocationProblem } from './findLocationProblem';

const REASONS = [
  'On a trip with sharing on, BackBy saves your location every 10 minutes, even when the app is closed.',
  'Your contacts see it only if you are overdue.',
  'A track keeps recording with your phone in your pocket.',
];

export function LocationPrimer({ onDone }: { onDone(): void }): ReactNode {
  const { adapters, stores, locationTask } = useServices();
  const access = useDeviceState('locationAccess');
  const problem = findLocationProblem(access);

  const request = useMutation({
    async mutationFn() {
      await adapters.location.requestForegroundPermission();
      if ((await adapters.location.getAccess()).permission === 'foreground') {
        await adapters.location.requestBackgroundPermission();
      }
      await locationTask.syncUpdates();
      if (!findLocationProblem(stores.device.getState().locationAccess)) onDone();
    },
    onError: useToast().showError,
  });
  // After a refusal, or iOS's "Allow Once", the system shows no further prompt.
  const needsSettings = request.isSuccess || request.isError || !problem?.canPrompt;

  const footer = problem ? (
    <>
      {needsSettings ? (
        <Button label="Open Settings" onPress={adapters.device.openSettings} />
      ) : (
        <Button label="Allow location" isDisabled={request.isPending} onPress={request.mutate} />
      )}
      <Button
        variant="outlined"
        label={canUseLocation(access) ? 'Continue anyway' : 'Not now'}
        onPress={onDone}
      />
    </>
  ) : (
    <Button label="Continue" onPress={onDone} />
  );

  return (
    <Screen title="Location" footer={footer}>
      {problem && needsSettings && (
        <Notice tone="warning" title={problem.title} body={problem.body} />
      )}
      {!problem && <Notice tone="success" title="Location is always allowed" />}
      <EmptyState
        icon={MapPin}
        title="Show rescuers where to look"
        body="When your phone asks, allow precise location, then choose “Always” or “All the time”."
      />
      <Card>
        {REASONS.map((reason) => (
          <View key={reason} className="flex-row gap-3">
            <Check size={20} color={colors.success.DEFAULT} />
            <AppText className="flex-1">{reason}</AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="muted">
        Alerts work without location. Swiping BackBy away can stop location until you open it again.
      </AppText>
    </Screen>
  );
}
