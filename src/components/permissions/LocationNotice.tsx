import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDeviceState, useServices } from '@/hooks/useServices';
import { logError } from '@/utils/logError';

import { findLocationProblem } from './findLocationProblem';

export function LocationNotice(): ReactNode {
  const { locationTask } = useServices();
  const problem = findLocationProblem(useDeviceState('locationAccess'));
  const hasLocationFailed = useDeviceState('hasLocationFailed');

  if (problem) {
    const actions = [{ label: 'Fix location', onPress: () => router.push('/location-access') }];
    return <Notice tone="warning" title={problem.title} body={problem.body} actions={actions} />;
  }
  if (!hasLocationFailed) return null;
  return (
    <Notice
      tone="warning"
      title="Your phone didn't start location"
      body="BackBy isn't saving where you are."
      actions={[{ label: 'Try again', onPress: () => locationTask.syncUpdates().catch(logError) }]}
    />
  );
}
