import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';
import { updateSettings, type Settings } from '@/store/settings';

/** Returns a function that stores the user's choice and confirms it with a haptic. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { haptics } = useServices();
  const store = useAppStore();
  return (changes) => {
    haptics.playEffect('selection');
    updateSettings(store, changes);
  };
}
