import { router } from 'expo-router';

/** Goes back, or to Home when the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
