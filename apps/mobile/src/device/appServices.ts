import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { createContext, use } from "react";
import { useDispatch } from "react-redux";

import type { ApiClient } from "../api/apiClient";
import type { DeviceServices } from "./DeviceServices";

/** Reaches components through `useAppServices`, and thunks as their third argument. */
export interface AppServices {
  apiClient: ApiClient;
  device: DeviceServices;
}

declare global {
  /** The store's state. `redux/rootReducer.ts` fills it in, so that features need not import it. */
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface RootState {}
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error("useAppServices must be called inside AppServicesContext");
  return services;
}
