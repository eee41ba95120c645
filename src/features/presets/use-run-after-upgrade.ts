import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useCapabilities } from '@/entitlement/use-tier';

type Action = () => void;

/** Returns a function that opens the Plus screen, and runs `action` if the user returns with Plus. */
export function useRunAfterUpgrade(): (action: Action) => void {
  const router = useRouter();
  const { canUpgrade } = useCapabilities();
  const pendingActionRef = useRef<Action>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (!canUpgrade) action?.();
    }, [canUpgrade]),
  );

  return (action) => {
    pendingActionRef.current = action;
    router.navigate('/plus');
  };
}
