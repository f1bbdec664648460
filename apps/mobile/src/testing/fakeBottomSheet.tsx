import { type PropsWithChildren, type Ref, useImperativeHandle } from "react";
import { Portal } from "react-native-paper";

export const BottomSheetModalProvider = Portal.Host;

/** Renders through a portal, as the library does. Its own mock renders inside the hidden screen. */
export function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<object> }>) {
  useImperativeHandle(ref, () => ({ present: () => {} }));
  return <Portal>{children}</Portal>;
}
