import { Share } from "react-native";

import { showToast } from "../../components/toast";

export async function shareMessage(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch {
    showToast("error", "That wasn't shared. You can copy the code instead.");
  }
}
