import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { DiscardDialog } from './discard-dialog';

/** Asks before the route is left by a button, a swipe or Android Back. */
export function UnsavedEditsGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
}
