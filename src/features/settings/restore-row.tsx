import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { PurchaseMessageKey } from '@/entitlement/purchase-message';
import { usePurchaseActions } from '@/entitlement/use-purchases';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { usePalette, type ColorName } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

const MESSAGE_COLORS: Record<PurchaseMessageKey, ColorName> = {
  'errors.billingUnavailable': 'error',
  'errors.purchaseFailed': 'error',
  'plus.pending': 'accentText',
  'plus.nothingToRestore': 'accentText',
  'plus.restored': 'success',
};

function PurchaseMessage({ messageKey }: { messageKey: PurchaseMessageKey }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const title = t(`${messageKey}.title`);
  const body = t(`${messageKey}.body`);
  // The Plus screen, on top of Settings, announces the same messages.
  useAnnouncement(isFocused ? `${title}\n${body}` : null);

  return (
    <>
      <Text variant="captionStrong" color={MESSAGE_COLORS[messageKey]}>
        {title}
      </Text>
      {`\n${body}`}
    </>
  );
}

/** Shows the result inside the row, because anything below it can be scrolled out of view. */
export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { runningAction, messageKey, restorePurchase } = usePurchaseActions();
  const isRestoring = runningAction !== null;
  const hint = t(isRestoring ? 'plus.restoring' : 'settings.restoreDescription');

  return (
    <ListRow
      title={t('plus.restore')}
      description={messageKey === null ? hint : <PurchaseMessage messageKey={messageKey} />}
      leading={<IconTile icon="restore" />}
      trailing={isRestoring && <ActivityIndicator color={palette.muted} />}
      aria-busy={isRestoring}
      onPress={restorePurchase}
    />
  );
}
