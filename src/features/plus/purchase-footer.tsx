import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PurchaseMessageKey } from '@/entitlement/purchase-message';
import { usePurchaseActions } from '@/entitlement/use-purchases';
import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { SPACING, type ColorName } from '@/ui/theme';

import { useDisplayPrice, type PriceState } from './use-display-price';

const MESSAGE_ICONS: Record<PurchaseMessageKey, { icon: IconName; iconColor?: ColorName }> = {
  'errors.billingUnavailable': { icon: 'cloud-off-outline', iconColor: 'error' },
  'errors.purchaseFailed': { icon: 'alert-circle-outline', iconColor: 'error' },
  'plus.pending': { icon: 'clock-outline' },
  'plus.nothingToRestore': { icon: 'information-outline' },
  'plus.restored': { icon: 'check-circle', iconColor: 'success' },
};

function PurchaseNotice({ messageKey }: { messageKey: PurchaseMessageKey }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notice}>
      <Notice
        {...MESSAGE_ICONS[messageKey]}
        title={t(`${messageKey}.title`)}
        body={t(`${messageKey}.body`)}
      />
    </ScrollView>
  );
}

interface BuyButtonProps {
  price: PriceState;
  isPurchasing: boolean;
  isDisabled: boolean;
  onBuy: () => void;
  onRetry: () => void;
}

function BuyButton({ price, isPurchasing, isDisabled, onBuy, onRetry }: BuyButtonProps): ReactNode {
  const { t } = useTranslation();
  switch (price.status) {
    case 'loading':
      return <Button label={t('plus.loadingPrice')} isBusy isDisabled onPress={onBuy} />;
    case 'failed':
      return (
        <Button
          label={t('common.retry')}
          icon="refresh"
          isDisabled={isDisabled}
          onPress={onRetry}
        />
      );
    case 'ready':
      return (
        <Button
          label={isPurchasing ? t('plus.purchasing') : t('plus.buy', { price: price.displayPrice })}
          isBusy={isPurchasing}
          isDisabled={isDisabled}
          onPress={onBuy}
        />
      );
  }
}

export function PurchaseFooter(): ReactNode {
  const { t } = useTranslation();
  const { price, reloadPrice } = useDisplayPrice();
  const { runningAction, messageKey, purchasePlus, restorePurchase } = usePurchaseActions();
  const isPurchasing = runningAction === 'purchasePlus';
  const isRestoring = runningAction === 'restorePurchase';

  return (
    <>
      {messageKey !== null && price.status !== 'loading' && (
        <PurchaseNotice messageKey={messageKey} />
      )}
      <Footer>
        {/* Buy stays enabled while a payment is pending, because its refusal has no event. */}
        <BuyButton
          price={price}
          isPurchasing={isPurchasing}
          isDisabled={isRestoring}
          onBuy={purchasePlus}
          onRetry={reloadPrice}
        />
        <Button
          variant="plain"
          label={t(isRestoring ? 'plus.restoring' : 'plus.restore')}
          isBusy={isRestoring}
          isDisabled={isPurchasing}
          onPress={restorePurchase}
          style={styles.restore}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the notice scrolls, so that the buttons stay on the screen.
  notice: { flexGrow: 0, maxHeight: '35%', marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  restore: { marginVertical: -SPACING.xs },
});
