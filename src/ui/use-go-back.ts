import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves this screen. A second call, as from a double tap, does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation, router]);
}
