import { useNavigation } from "@react-navigation/native";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ShareIcon from "lucide-react-native/icons/share";
import { PixelRatio, StyleSheet, View } from "react-native";

import type { InviteResponse } from "../../../api/schema";
import { Button } from "../../../components/Button";
import { IconTile } from "../../../components/IconTile";
import { Label } from "../../../components/Label";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatCode } from "../../../lib/codes";
import { spacing } from "../../../theme/tokens";
import { useIsNarrowScreen } from "../../../theme/useIsNarrowScreen";
import { ROLE_NAMES } from "../../users/userTexts";
import { shareMessage } from "../shareMessage";
import { buildInviteMessage, describeUsesLeft } from "./inviteTexts";

const MIN_SUMMARY_WIDTH = 140;

export function InviteRow({ invite }: { invite: InviteResponse }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate("InviteDetail", { inviteId: invite.id })}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * PixelRatio.getFontScale() }]}
      >
        {!isNarrow && <IconTile icon={QrCodeIcon} tone="primary" size={44} />}
        <View style={styles.texts}>
          <Text variant="title" style={styles.code}>
            {formatCode(invite.code)}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted" numberOfLines={2}>
            {describeUsesLeft(invite)} · {invite.groupName}
          </Text>
          {invite.role !== "employee" && (
            <Label text={ROLE_NAMES[invite.role]} tone="primary" size="small" />
          )}
        </View>
      </Touchable>
      <Button
        label="Share"
        icon={ShareIcon}
        variant="tonal"
        size="small"
        onPress={() => shareMessage(buildInviteMessage(invite))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  texts: { flex: 1, alignItems: "flex-start", gap: spacing.xxs },
  code: { letterSpacing: 1 },
});
