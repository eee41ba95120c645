import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Footer } from '@/ui/screen';
import { Text } from '@/ui/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { isUndated } from './batch-photo';
import type { BatchProps } from './use-stamp-batch';

interface SaveFooterProps extends BatchProps {
  /** Opens the date editor of an undated photo. */
  onEnterDate: () => void;
}

export function SaveFooter({ batch, state, onEnterDate }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  const undatedCount = state.photos.filter(isUndated).length;
  const datedCount = state.photos.length - undatedCount;
  const isAddressPending = state.photos.some((photo) => photo.isAddressPending);
  const saveLabel = isAddressPending
    ? t('retroStamp.findingAddress')
    : t('retroStamp.save', { count: datedCount });

  return (
    <Footer>
      {undatedCount > 0 && datedCount > 0 ? (
        <Touchable onPress={onEnterDate} style={styles.undatedLink}>
          <Icon name="clock-alert-outline" size={18} color="error" />
          <Text variant="captionStrong" color="error" style={styles.undatedText}>
            {t('retroStamp.undated', { count: undatedCount })}
          </Text>
          <Icon name="chevron-right" size={18} color="error" />
        </Touchable>
      ) : (
        <Text variant="caption" color="muted" isCentered>
          {t('retroStamp.originalsUnchanged')}
        </Text>
      )}
      {datedCount === 0 ? (
        <Button label={t('retroStamp.enterDateToSave')} onPress={onEnterDate} />
      ) : (
        <Button
          label={saveLabel}
          isBusy={isAddressPending || state.activity.status === 'picking'}
          onPress={() => void batch.savePhotos()}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the footer's height while the link has a full-size target.
  undatedLink: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  undatedText: { flexShrink: 1 },
});
