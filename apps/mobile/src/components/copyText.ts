import * as Clipboard from "expo-clipboard";

import { showToast } from "./toast";

export async function copyText(text: string, successMessage = "Text copied"): Promise<void> {
  await Clipboard.setStringAsync(text);
  showToast("success", successMessage);
}
