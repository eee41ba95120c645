import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import { AppStoreContext, openAppStore, type AppStore } from '@/store/app-store';
import { loadIconFont } from '@/ui/icon';

import { RecoveryScreen } from './recovery-screen';

/** Renders `children` only after the load, because tinybase loses writes that are made during it. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { databases } = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<PromiseSettledResult<AppStore> | null>(null);

  useEffect(() => {
    let isCurrentAttempt = true;
    // If the icon font fails to load here, each icon loads it again.
    const loading = Promise.allSettled([openAppStore(databases), loadIconFont()]);
    void loading.then(([storeResult]) => {
      if (isCurrentAttempt) setResult(storeResult);
    });
    return () => {
      isCurrentAttempt = false;
      void loading.then(([storeResult]) => {
        if (storeResult.status === 'fulfilled') storeResult.value.close();
      });
    };
  }, [databases, attemptCount]);

  useEffect(() => {
    if (result !== null) hideSplashScreen();
  }, [result]);

  if (result === null) return null;
  if (result.status === 'rejected') {
    return (
      <RecoveryScreen
        icon="database-alert-outline"
        title={t('errors.databaseUnreadable.title')}
        body={t('errors.databaseUnreadable.body')}
        actionLabel={t('common.retry')}
        onAction={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }
  return <AppStoreContext value={result.value}>{children}</AppStoreContext>;
}
