import type { ComponentType } from "react";

import type { TokenResponse } from "../api/schema";

export interface TokenStorage {
  loadTokens(): Promise<TokenResponse | null>;
  saveTokens(tokens: TokenResponse): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface DateTimeInputProps {
  mode: "date" | "datetime";
  value: Date;
  minimumDate: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** What neither a browser nor a test can run. Each entry point passes its own to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
