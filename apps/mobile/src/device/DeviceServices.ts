import type { ComponentType } from "react";

import type { TokenResponse } from "../api/schema";
import type { Appearance } from "../theme/ThemeProvider";
import type { FileServices } from "./FileServices";
import type { PushService } from "./PushService";

export interface TokenStorage {
  loadTokens(): Promise<TokenResponse | null>;
  saveTokens(tokens: TokenResponse): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** Where redux-persist keeps the state that survives a restart. */
export interface StateStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, text: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

export interface DateTimeInputProps {
  mode: "date" | "datetime";
  value: Date;
  minimumDate: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** What neither a browser nor a test can run. Each entry point passes its own to `createApp`. */
export interface DeviceServices extends FileServices {
  tokenStorage: TokenStorage;
  stateStorage: StateStorage;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Opens the app's page in the phone's settings, where permissions are granted. */
  openSystemSettings(): Promise<void>;
  pushService: PushService;
  /** Whether the app follows links, and the prefixes that precede a screen's path in one. */
  linking: { enabled: boolean; prefixes: string[] };
  /** Applies `appearance` to the keyboard, the pickers and other controls of the system. */
  setAppearance(appearance: Appearance): void;
}
