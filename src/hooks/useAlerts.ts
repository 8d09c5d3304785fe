import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MINUTE_MS } from '@/constants/time';
import { queryKeys } from '@/services/queryCache';
import type { Alert } from '@/types/api';

import { useServices } from './useServices';
import { useToast } from './useToast';

/** The list holds whole alerts, so Alert detail opens from it with no signal. */
export function useAlerts(): UseQueryResult<Alert[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.alerts,
    queryFn: () => api.alerts.listAlerts(),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
}

export function useAcknowledgeAlert(tripId: string): UseMutationResult<Alert, unknown, void> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: () => api.alerts.acknowledgeAlert(tripId),
    onSuccess: () => cache.client.invalidateQueries({ queryKey: queryKeys.alerts }),
    onError: useToast().showError,
  });
}
