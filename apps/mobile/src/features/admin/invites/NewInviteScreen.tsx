import type { StaticScreenProps } from "@react-navigation/native";
import { addDays } from "date-fns/addDays";
import StoreIcon from "lucide-react-native/icons/store";
import { type PropsWithChildren, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Role } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { FieldError } from "../../../components/FieldError";
import { MenuRow } from "../../../components/MenuRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Text } from "../../../components/Text";
import { useStackNavigation } from "../../../components/useStackNavigation";
import { formatCount } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { useGetCurrentUserQuery } from "../../auth/authApi";
import { FormScreen } from "../../connectivity/FormScreen";
import { ROLE_NAMES } from "../../users/userTexts";
import type { StoreReference } from "../groups/storeReference";
import { ROLES, ROLE_DESCRIPTIONS } from "../roles";
import { useCreateInviteMutation } from "./invitesApi";

const USE_COUNTS = [1, 5, 10, 25, 100];
const DAY_COUNTS = [1, 7, 30];
const ROLE_SEGMENTS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role] }));

type NewInviteScreenProps = StaticScreenProps<{ store?: StoreReference; role?: Role }>;

export function NewInviteScreen({ route }: NewInviteScreenProps) {
  const { store } = route.params;
  const navigation = useStackNavigation();
  const { data: user } = useGetCurrentUserQuery();
  const [createInvite, { isLoading }] = useCreateInviteMutation();
  const [role, setRole] = useState(route.params.role ?? "employee");
  const [usesLeft, setUsesLeft] = useState(1);
  const [dayCount, setDayCount] = useState(7);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isHqAdmin = user?.role === "hq_admin";
  // A manager's invite, and an invite for an HQ admin, target the creator's own home group.
  const needsStore = isHqAdmin && role !== "hq_admin";
  const groupId = needsStore ? store?.id : user?.homeStoreId;

  async function submitInvite(): Promise<void> {
    setIsSubmitted(true);
    if (!groupId) return;
    const expiresAt = addDays(new Date(), dayCount).toISOString();
    const { data: invite } = await createInvite({ groupId, role, usesLeft, expiresAt });
    if (invite) navigation.replace("InviteDetail", { inviteId: invite.id });
  }

  return (
    <FormScreen
      title="New invite"
      submitLabel="Create invite"
      isSubmitting={isLoading}
      onSubmit={submitInvite}
    >
      <Section title="Joins as">
        {isHqAdmin ? (
          <SegmentedControl segments={ROLE_SEGMENTS} selectedValue={role} onSelect={setRole} />
        ) : (
          <Text variant="title">
            {ROLE_NAMES[role]} at {user?.homeStoreName}
          </Text>
        )}
        <Text variant="bodySmall" color="onSurfaceMuted">
          {ROLE_DESCRIPTIONS[role]}
        </Text>
      </Section>
      {needsStore && (
        <Section title="Store">
          <Card>
            <MenuRow
              icon={StoreIcon}
              title={store?.name ?? "Choose a store"}
              onPress={() => navigation.navigate("InviteStore", { storeId: store?.id })}
            />
          </Card>
          {isSubmitted && !store && <FieldError message="Choose the store that they join." />}
        </Section>
      )}
      <Section title="How many people can use it">
        <ChoiceChips
          label="Uses"
          options={USE_COUNTS}
          selectedOption={usesLeft}
          onSelect={setUsesLeft}
        />
      </Section>
      <Section title="Works for">
        <ChoiceChips
          label="Works for"
          options={DAY_COUNTS}
          selectedOption={dayCount}
          formatOption={(count) => formatCount(count, "day")}
          onSelect={setDayCount}
        />
      </Section>
    </FormScreen>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
});
