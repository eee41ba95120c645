import { useMemo } from 'react';
import { useRow } from 'tinybase/ui-react';
import { z } from 'zod';

import { PLUS_PRODUCT_ID } from '@/services/purchase-service';

import { useAppStore, type AppStore } from './app-store';
import { optionalTextSchema } from './stored-text';

const TABLE_ID = 'entitlement';
const ROW_ID = 'current';

const entitlementSchema = z.object({
  isPlus: z.boolean().catch(false),
  productId: z.string().catch(PLUS_PRODUCT_ID),
  transactionId: optionalTextSchema,
  verifiedAt: z.iso.datetime().nullable().catch(null),
});

/** The last answer of the billing service. */
export type Entitlement = z.infer<typeof entitlementSchema>;

export function getEntitlement(store: AppStore): Entitlement {
  return entitlementSchema.parse(store.data.getRow(TABLE_ID, ROW_ID));
}

export function setEntitlement(store: AppStore, entitlement: Entitlement): void {
  store.data.setRow(TABLE_ID, ROW_ID, entitlement);
}

export function useEntitlement(): Entitlement {
  const row = useRow(TABLE_ID, ROW_ID, useAppStore().data);
  return useMemo(() => entitlementSchema.parse(row), [row]);
}
