import { ScrollView } from "react-native";
import { useSelector } from "react-redux";

import type { UserSummary } from "../../api/schema";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { selectCurrentUserId } from "../auth/authSlice";
import { UserRow } from "../users/UserRow";
import { ROLE_NAMES } from "../users/userTexts";
import { filterByName } from "./mentionEditing";
import type { MentionController } from "./useMentionInput";

// Two and a half rows, which shows that the list scrolls and fits above a small phone's keyboard.
const MAX_HEIGHT = 152;
const MAX_SUGGESTION_COUNT = 30;

type Candidate = UserSummary & { homeStoreName?: string };

interface MentionPickerProps {
  controller: MentionController;
  /** The people who can read the text. */
  candidates: readonly Candidate[] | undefined;
}

/** Suggests people while an `@` is being typed. Belongs directly above the keyboard or composer. */
export function MentionPicker({ controller, candidates = [] }: MentionPickerProps) {
  const styles = useStyles();
  const currentUserId = useSelector(selectCurrentUserId);
  if (!controller.query) return null;

  const otherPeople = candidates.filter((person) => person.id !== currentUserId);
  const suggestions = filterByName(otherPeople, controller.query.searchText);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      aria-label="People to mention"
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((person) => (
        <UserRow
          key={person.id}
          user={person}
          subtitle={describeCandidate(person)}
          aria-label={`Mention ${person.displayName}`}
          accessibilityHint={describeCandidate(person)}
          onPress={() => controller.completeMention(person)}
        />
      ))}
    </ScrollView>
  );
}

function describeCandidate({ role, homeStoreName }: Candidate): string {
  return homeStoreName ? `${ROLE_NAMES[role]} · ${homeStoreName}` : ROLE_NAMES[role];
}

const useStyles = createStyles(({ colors, dark }) => ({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_HEIGHT,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: `0 2px 12px -4px ${colors.shadow}`,
    // The shadow is invisible on a dark surface.
    borderColor: dark ? colors.onSurfaceMuted : colors.outline,
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
  },
}));
