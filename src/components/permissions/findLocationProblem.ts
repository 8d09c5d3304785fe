import type { LocationAccess } from '@/adapters/location';

interface LocationProblem {
  title: string;
  body: string;
  /** Whether a system prompt may fix it. Otherwise only Settings can. */
  canPrompt: boolean;
}

export function findLocationProblem(access: LocationAccess | null): LocationProblem | null {
  if (!access || access.permission === 'undetermined') {
    return {
      title: "Location isn't allowed yet",
      body: "BackBy can't save where you are.",
      canPrompt: true,
    };
  }
  if (!access.isServiceEnabled) {
    return {
      title: 'Location is off on this phone',
      body: "BackBy can't save where you are until you turn it on in Settings.",
      canPrompt: false,
    };
  }
  if (access.permission === 'denied') {
    return {
      title: 'Location is blocked for BackBy',
      body: "BackBy can't save where you are until you allow it in Settings.",
      canPrompt: false,
    };
  }
  if (access.isApproximate) {
    return {
      title: 'Location is only approximate',
      body: "It can be kilometres out, and tracks can't be recorded. Turn on precise location in Settings.",
      canPrompt: false,
    };
  }
  if (access.permission === 'foreground') {
    return {
      title: 'Location may stop when you leave BackBy',
      body: 'It is allowed only once, or only while you use the app. Change it to “Always”.',
      canPrompt: true,
    };
  }
  return null;
}
