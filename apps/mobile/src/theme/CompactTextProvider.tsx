import { createContext, type PropsWithChildren, useContext } from "react";

import { COMPACT_FONT_SCALE } from "./tokens";

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the text scale in an area that does not scroll, so that it leaves room for the content. */
export function CompactTextProvider({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Undefined outside a `CompactTextProvider`. */
export function useMaxFontScale(): number | undefined {
  return useContext(MaxFontScaleContext);
}
