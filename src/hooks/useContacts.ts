import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LinkAction } from '@/services/api/contact.service';
import { queryKeys } from '@/services/queryCache';
import type { ContactLink } from '@/types/api';

import { useAuth, useServices } from './useServices';
import { useToast } from './useToast';

export interface ContactGroups {
  accepted: ContactLink[];
  /** Pending requests that the user can answer. */
  incoming: ContactLink[];
  /** The user's own requests, pending or declined. */
  outgoing: ContactLink[];
}

export function useContacts(): UseQueryResult<ContactGroups> {
  const { api } = useServices();
  const { accountId } = useAuth();
  return useQuery({
    queryKey: queryKeys.contactLinks,
    queryFn: () => api.contacts.listLinks(),
    select: (links) => ({
      accepted: links.filter((link) => link.status === 'accepted'),
      incoming: links.filter((link) => link.status === 'pending' && link.contact_id === accountId),
      outgoing: links.filter((link) => link.status !== 'accepted' && link.owner_id === accountId),
    }),
  });
}

export function useLinkAction(
  linkId: string,
): UseMutationResult<unknown, unknown, LinkAction | 'remove'> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: (action): Promise<unknown> =>
      action === 'remove'
        ? api.contacts.removeLink(linkId)
        : api.contacts.sendLinkAction(linkId, action),
    onSuccess: () => cache.client.invalidateQueries({ queryKey: queryKeys.contactLinks }),
    onError: useToast().showError,
  });
}
