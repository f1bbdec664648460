import * as Clipboard from "expo-clipboard";

import { showToast } from "./toast";

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  showToast("success", "Text copied");
}
