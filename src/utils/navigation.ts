import { router } from 'expo-router';

/** A screen that a link opened has no history, so it goes to Home instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every stacked screen and selects the Home tab. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
