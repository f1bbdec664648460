import { useRef, type RefObject } from "react";
import type { ScrollView, TextInput, View } from "react-native";

import { spacing } from "../../theme/tokens";

/** Keeps the focused composer in view, and the target comment until the user touches the screen. */
export function useThreadScrolling(inputRef: RefObject<TextInput | null>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRowRef = useRef<View>(null);
  const wasTouchedRef = useRef(false);

  function updateScrollPosition(): void {
    if (inputRef.current?.isFocused()) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    } else if (contentRef.current && !wasTouchedRef.current) {
      targetRowRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - spacing.xxxl, animated: false }),
      );
    }
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    onLayout: updateScrollPosition,
    onContentSizeChange: updateScrollPosition,
    onTouchStart: () => (wasTouchedRef.current = true),
  };
  return { scrollViewProps, contentRef, targetRowRef };
}
