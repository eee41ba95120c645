import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocationService } from '@/location/use-location';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';
import { updateSettings, useSettings } from '@/store/settings';
import { Button } from '@/ui/button';
import { ListSection } from '@/ui/list-section';
import { MessageView } from '@/ui/message-view';
import { OptionRow } from '@/ui/option-row';
import { Footer, Screen } from '@/ui/screen';

export function LocationStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const store = useAppStore();
  const locationService = useLocationService();
  const { isStreetAddressEnabled } = useSettings();
  const [isRequesting, setIsRequesting] = useState(false);

  async function completeStep(): Promise<void> {
    setIsRequesting(true);
    await locationService.requestAccess();
    updateSettings(store, { hasCompletedLocationStep: true });
  }

  return (
    <Screen>
      <MessageView
        icon="map-marker-radius"
        title={t('firstLaunch.locationTitle')}
        body={t('firstLaunch.locationBody')}
      >
        <View role="radiogroup" aria-label={t('firstLaunch.addressDetail')}>
          <ListSection>
            <OptionRow
              icon="cellphone"
              title={t('firstLaunch.cityTitle')}
              description={t('firstLaunch.cityBody')}
              isSelected={!isStreetAddressEnabled}
              onPress={() => updateSettings(store, { isStreetAddressEnabled: false })}
            />
            <OptionRow
              icon="home-map-marker"
              title={t('firstLaunch.streetTitle')}
              description={t(`firstLaunch.streetBody.${system.vendor}`)}
              isSelected={isStreetAddressEnabled}
              onPress={() => updateSettings(store, { isStreetAddressEnabled: true })}
            />
          </ListSection>
        </View>
      </MessageView>
      <Footer>
        <Button
          label={t('common.continue')}
          isBusy={isRequesting}
          onPress={() => void completeStep()}
        />
      </Footer>
    </Screen>
  );
}
