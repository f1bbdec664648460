import { TextInput } from "react-native";

import type { TokenResponse } from "../api/schema";
import type { DateTimeInputProps, DeviceServices, TokenStorage } from "../device/DeviceServices";
import { buildTokens } from "./builders";
import { FakePushService } from "./FakePushService";
import { InMemoryStateStorage } from "./InMemoryStateStorage";
import { buildFileServices } from "./testFileServices";

export class InMemoryTokenStorage implements TokenStorage {
  constructor(public tokens: TokenResponse | null) {}

  async loadTokens() {
    return this.tokens;
  }

  async saveTokens(tokens: TokenResponse) {
    this.tokens = tokens;
  }

  async deleteTokens() {
    this.tokens = null;
  }
}

function FakeDateTimeInput({ onChange }: DateTimeInputProps) {
  return <TextInput aria-label="Date and time" onChangeText={(text) => onChange(new Date(text))} />;
}

/** A phone on which the current user is signed in. */
export function buildDeviceServices(services?: Partial<DeviceServices>): DeviceServices {
  return {
    ...buildFileServices(),
    tokenStorage: new InMemoryTokenStorage(buildTokens()),
    stateStorage: new InMemoryStateStorage(),
    DateTimeInput: FakeDateTimeInput,
    openSystemSettings: jest.fn(async () => {}),
    pushService: new FakePushService(),
    linking: { enabled: false, prefixes: [] },
    setAppearance: jest.fn(),
    ...services,
  };
}
