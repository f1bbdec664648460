import { tokenize } from "linkifyjs";
import { Text as NativeText } from "react-native";

import { createStyles } from "../theme/createStyles";
import { openExternalUrl } from "./openExternalUrl";

const ALLOWED_LINK_PATTERN = /^(https?|mailto):/i;

/** Makes the web and e-mail addresses in `text` tappable. Must be a child of `Text`. */
export function LinkedText({ text }: { text: string }) {
  const styles = useStyles();

  return tokenize(text).map((token, index) => {
    const href = token.toHref("https");
    if (!token.isLink || !ALLOWED_LINK_PATTERN.test(href)) return token.toString();
    return (
      <NativeText key={index} role="link" onPress={() => openExternalUrl(href)} style={styles.link}>
        {token.toString()}
      </NativeText>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  link: { color: colors.primary, textDecorationLine: "underline" },
}));
