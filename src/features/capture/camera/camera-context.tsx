import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import { INITIAL_CAMERA_STATE, type CameraState } from './camera-state';

const CameraStoreContext = createContext<StoreApi<CameraState> | null>(null);

/** A store, so that a pinch re-renders only its subscribers and the shutter reads current values. */
export function CameraStoreProvider({ children }: PropsWithChildren): ReactNode {
  const [cameraStore] = useState(() => createStore(() => INITIAL_CAMERA_STATE));
  return <CameraStoreContext value={cameraStore}>{children}</CameraStoreContext>;
}

export function useCameraStore(): StoreApi<CameraState> {
  return useRequiredContext(CameraStoreContext, 'CameraStoreContext');
}

export function useCameraState<Value>(selectValue: (state: CameraState) => Value): Value {
  return useStore(useCameraStore(), selectValue);
}
