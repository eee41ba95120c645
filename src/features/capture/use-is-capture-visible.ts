import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

import { useIsInForeground } from '@/services/use-is-in-foreground';

/** These routes are transparent. */
const SHEET_ROUTE_NAMES = ['sites', 'custom-line'];

/** True while the app is in the foreground and nothing but a sheet covers Capture. */
export function useIsCaptureVisible(): boolean {
  const { key } = useRoute();
  const isInForeground = useIsInForeground();
  const isTopScreen = useNavigationState(
    ({ routes }) =>
      routes.filter(({ name }) => !SHEET_ROUTE_NAMES.includes(name)).at(-1)?.key === key,
  );
  return isInForeground && isTopScreen;
}
