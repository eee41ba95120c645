import { useValue } from 'tinybase/ui-react';

import type { LocationAccess } from '@/services/permissions';

import { useAppStore, type AppStore } from './app-store';

const VALUE_ID = 'dismissedLocationNotice';

export function useIsLocationNoticeDismissed(access: LocationAccess | null): boolean {
  return useValue(VALUE_ID, useAppStore().data) === access;
}

export function dismissLocationNotice(store: AppStore, access: LocationAccess): void {
  store.data.setValue(VALUE_ID, access);
}

export function resetLocationNotice(store: AppStore): void {
  store.data.delValue(VALUE_ID);
}
