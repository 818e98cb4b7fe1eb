import { openURL } from 'expo-linking';
import { showToast } from '@/components/ui/toast';

export function openWebsite(url: string): void {
  openURL(url).catch(() => showToast({ kind: 'error', message: `Couldn’t open ${url}` }));
}
