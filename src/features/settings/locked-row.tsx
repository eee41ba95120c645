import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/ui/list-row';
import { PlusBadge } from '@/ui/plus-badge';

interface LockedRowProps {
  title: string;
  description?: string;
  /** The route that the Plus screen opens after a purchase. By default it returns to Settings. */
  next?: 'custom-line';
}

export function LockedRow({ title, description, next }: LockedRowProps): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      title={title}
      description={description}
      trailing={<PlusBadge />}
      onPress={() => router.navigate({ pathname: '/plus', params: { next } })}
    />
  );
}
