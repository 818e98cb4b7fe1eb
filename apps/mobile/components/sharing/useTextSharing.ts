import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/components/ui/toast';
import { playSuccessHaptic } from '@/lib/haptics';
import { usePlatform } from '@/lib/platform/PlatformProvider';

/** Copy and share actions that report their own outcome in a toast. */
export function useTextSharing() {
  const { sharing } = usePlatform();

  async function copyText(text: string, successMessage: string) {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (!isCopied) return showToast({ kind: 'error', message: 'Couldn’t copy. Try Share.' });
    playSuccessHaptic();
    showToast({ message: successMessage });
  }

  async function shareText(text: string) {
    try {
      await sharing.shareText(text);
    } catch {
      showToast({ kind: 'error', message: 'Couldn’t open the share sheet. Try Copy.' });
    }
  }

  return { copyText, shareText };
}
