import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A FlashList cell that reports its layout to the handler of its current index. A layout event can
 * arrive after the list has shrunk, and the handler of an index that no longer exists throws.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const layoutHandlerRef = useRef(onLayout);

  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
  }, [onLayout]);

  return <View {...props} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}
