import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppStore } from '@/store/app-store';
import { SPACING } from '@/ui/theme';
import { Toast } from '@/ui/toast';

/** Reports that the app store cannot be written. The store itself retries. */
export function SaveFailureToast(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useStore(useAppStore().saveState, ({ saveError }) => saveError !== null);
  if (!hasSaveFailed) return null;

  const message = `${t('errors.databaseSaveFailed.title')}\n${t('errors.databaseSaveFailed.body')}`;
  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Toast tone="error" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
});
