import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../device/types';
import type { AppController, AppState } from '../store/appController';
import type { UserSession } from '../store/userSession';

export const AppContext = createContext<AppController | null>(null);

/** Provided around the signed-in screens, so each keeps its session until it unmounts. */
export const SessionContext = createContext<UserSession | null>(null);

export function useAppController(): AppController {
  const controller = useContext(AppContext);
  if (!controller) throw new Error('useAppController requires an AppContext provider');
  return controller;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppController().store, selector);
}

export function useDevice(): Device {
  return useAppController().device;
}

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}
