import { Text as NativeText } from "react-native";

import { splitByMatches } from "../lib/textMatches";
import { createStyles } from "../theme/createStyles";
import { fontFamilies } from "../theme/tokens";

/** Marks the words of `searchText` in `text`. Must be a child of `Text`. */
export function HighlightedText({ text, searchText }: { text: string; searchText?: string }) {
  const styles = useStyles();
  if (!searchText) return text;

  return splitByMatches(text, searchText).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

// Blue, because amber means "needs your confirmation" and green marks a mention.
const useStyles = createStyles(({ tones }) => ({
  match: {
    fontFamily: fontFamilies.bold,
    color: tones.blue.foreground,
    backgroundColor: tones.blue.background,
  },
}));
