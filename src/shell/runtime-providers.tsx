import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createPurchaseManager } from '@/entitlement/purchase-manager';
import { PurchaseManagerContext } from '@/entitlement/use-purchases';
import { createLocationService } from '@/location/location-service';
import { LocationContext } from '@/location/use-location';
import { createSaveQueue } from '@/photo/queue/save-queue';
import { SaveQueueContext } from '@/photo/queue/use-save-queue';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/app-store';

import { StampGraphicsProvider } from './stamp-graphics-provider';

/** Creates and starts the objects that live as long as the app and outlast any screen. */
export function RuntimeProviders({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const store = useAppStore();
  const [saveQueue] = useState(() => createSaveQueue({ services, store }));
  const [locationService] = useState(() =>
    createLocationService({ services, store, isSaveInProgress: saveQueue.isSaveInProgress }),
  );
  const [purchaseManager] = useState(() => createPurchaseManager({ services, store }));

  useEffect(() => saveQueue.start(), [saveQueue]);
  useEffect(() => () => locationService.close(), [locationService]);
  useEffect(() => purchaseManager.start(), [purchaseManager]);

  return (
    <SaveQueueContext value={saveQueue}>
      <LocationContext value={locationService}>
        <PurchaseManagerContext value={purchaseManager}>
          <StampGraphicsProvider>{children}</StampGraphicsProvider>
        </PurchaseManagerContext>
      </LocationContext>
    </SaveQueueContext>
  );
}
