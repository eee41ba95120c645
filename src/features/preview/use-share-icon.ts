import { useServices } from '@/services/services';
import type { IconName } from '@/ui/icon';

/** Returns the share symbol of the phone's OS. */
export function useShareIcon(): IconName {
  return useServices().system.vendor === 'apple' ? 'export-variant' : 'share-variant';
}
