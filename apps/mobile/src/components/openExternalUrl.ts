import { Linking } from "react-native";

import { showToast } from "./toast";

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast("error", "No app on this phone can open this link."));
}
