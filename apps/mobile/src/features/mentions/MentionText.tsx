import { Text as NativeText } from "react-native";

import { LinkedText } from "../../components/LinkedText";
import { useAppDispatch } from "../../device/appServices";
import { createStyles } from "../../theme/createStyles";
import { fontFamilies, radius } from "../../theme/tokens";
import { profileOpened } from "../users/profileSheetSlice";
import { splitAtMentions, type TextWithMentions } from "./mentionRanges";

/** Renders a user's text with its mentions and links. Must be a child of `Text`. */
export function MentionText(value: TextWithMentions) {
  const styles = useStyles();
  const dispatch = useAppDispatch();

  return splitAtMentions(value).map(({ text, mention }, index) => {
    if (!mention) return <LinkedText key={index} text={text} />;
    return (
      <NativeText
        key={index}
        role="link"
        onPress={() => dispatch(profileOpened(mention))}
        style={styles.mention}
      >
        {text}
      </NativeText>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  mention: {
    fontFamily: fontFamilies.semibold,
    color: colors.primary,
    borderRadius: radius.chip,
    backgroundColor: colors.primaryContainer,
  },
}));
