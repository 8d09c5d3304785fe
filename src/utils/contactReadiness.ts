import type { ContactLink } from '@/types/api';

export function isReachable(link: ContactLink): boolean {
  return link.has_push_token || link.has_verified_email;
}

export function describeReadiness(link: ContactLink): string {
  if (link.has_push_token && link.has_verified_email) return 'Alerts by notification and email';
  if (link.has_push_token) return 'Alerts by notification; email not confirmed';
  if (link.has_verified_email) return 'Alerts by email only';
  return 'No notifications or confirmed email';
}
