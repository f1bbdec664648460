import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  type PropsWithChildren,
  use,
  useCallback,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

/** Counts a sheet as open. Returns a function that counts it as closed. */
type RegisterSheet = () => () => void;

const RegisterSheetContext = createContext<RegisterSheet | null>(null);

/** Renders sheets above `children`, and hides `children` from TalkBack while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          // Otherwise each change of `importantForAccessibility` reparents the native children.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const registerSheet = use(RegisterSheetContext);
  if (!registerSheet) throw new Error("useSheetRegistration must be called inside SheetProvider");
  useEffect(() => registerSheet(), [registerSheet]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
