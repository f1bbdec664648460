import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { type PropsWithChildren, use, useEffect, useRef } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";
import { radius, spacing } from "../theme/tokens";
import { useSheetRegistration } from "./SheetProvider";
import { Text } from "./Text";

const ANIMATION = { duration: 220 };

interface SheetProps extends PropsWithChildren {
  title?: string;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. Text entry belongs on a screen instead. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Undefined outside a screen.
  const navigation = use(NavigationContext);
  useSheetRegistration();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // A link or a push can open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);

  function handleDismiss(): void {
    // The modal also reports the end of the closing animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      topInset={insets.top}
      animationConfigs={ANIMATION}
      onDismiss={handleDismiss}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + spacing.md }}
        >
          {!!title && (
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** VoiceOver ignores only the siblings of a modal view, and the navigator is a sibling of this one. */
function ModalContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { pointerEvents: "box-none" },
  background: { borderRadius: radius.sheet, backgroundColor: colors.surface },
  handle: { width: 36, backgroundColor: colors.outline },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
