import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import HardDriveIcon from "lucide-react-native/icons/hard-drive";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { DiscardButton } from "../../components/DiscardButton";
import { EmptyView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { ScrollContent } from "../../components/ScrollContent";
import { SheetProvider } from "../../components/SheetProvider";
import { TabHeader } from "../../components/TabHeader";
import { useAppDispatch } from "../../device/appServices";
import { recoveryChosen } from "./storageRecoverySlice";

const DISCARD_PROMPT = {
  title: "Erase what can't be opened?",
  message: "Drafts and unsent items on this phone may be lost. Everything you have sent is safe.",
  acceptLabel: "Erase and continue",
  cancelLabel: "Keep it",
};

/** Replaces the navigator while a persisted value is unreadable. */
export function StorageErrorScreen() {
  const dispatch = useAppDispatch();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <SheetProvider>
      <StatusBar style="light" />
      <Screen header={<TabHeader title="Kairan" />}>
        <ScrollContent contentContainerStyle={styles.content}>
          <EmptyView
            icon={HardDriveIcon}
            tone="error"
            title="We can't open your saved data"
            message="Nothing has been erased. If this keeps happening, free some space and restart your phone."
            action={{ label: "Try again", onPress: () => dispatch(recoveryChosen("retry")) }}
          />
          <View style={styles.discard}>
            <DiscardButton
              label="Continue without it"
              prompt={DISCARD_PROMPT}
              onDiscard={() => dispatch(recoveryChosen("discard"))}
            />
          </View>
        </ScrollContent>
      </Screen>
    </SheetProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  discard: { alignSelf: "center" },
});
