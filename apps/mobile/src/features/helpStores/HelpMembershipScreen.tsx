import type { StaticScreenProps } from "@react-navigation/native";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import LogOutIcon from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";

import type { HelpMembership } from "../../api/schema";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { EmptyView } from "../../components/EmptyView";
import { MutationPrompt } from "../../components/MutationPrompt";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useStackNavigation } from "../../components/useStackNavigation";
import { formatDay } from "../../lib/dates";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import { useOpenGroup } from "../groups/useOpenGroup";
import { useEndHelpMembershipMutation, useListOwnHelpMembershipsQuery } from "./helpStoresApi";

const END_PROMPTS = {
  pending: {
    title: "Withdraw your request?",
    message: "You can ask again later with the store's help code.",
    acceptLabel: "Withdraw",
  },
  active: {
    title: "Stop helping here?",
    message: "You won't see this store's posts any more. What you posted stays with the store.",
    acceptLabel: "Stop helping",
  },
};

/** Follows the user's own request from waiting to approved or closed. */
export function HelpMembershipScreen({ route }: StaticScreenProps<{ membershipId: string }>) {
  const navigation = useStackNavigation();
  const membershipsQuery = useListOwnHelpMembershipsQuery();
  const membership = membershipsQuery.data?.find(({ id }) => id === route.params.membershipId);

  function renderContent(): ReactElement {
    if (membership) return <OpenMembership membership={membership} />;
    if (!membershipsQuery.data) return <QueryFallback query={membershipsQuery} />;
    return (
      <EmptyView
        icon={HandshakeIcon}
        tone="slate"
        title="This request is closed"
        message="It was declined, or your time at the store has ended."
        action={{ label: "Ask again", onPress: () => navigation.popTo("JoinHelpStore") }}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Help store" subtitle={membership?.groupName} />}>
      <ReadOnlyBanner />
      {renderContent()}
    </Screen>
  );
}

function OpenMembership({ membership }: { membership: HelpMembership }) {
  const navigation = useStackNavigation();
  const openGroup = useOpenGroup();
  const [endMembership] = useEndHelpMembershipMutation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const isPending = membership.state === "pending";
  const lastDay = formatDay(membership.expiresAt);

  return (
    <>
      {isPending ? (
        <EmptyView
          icon={HourglassIcon}
          tone="orange"
          title={`Waiting for ${membership.groupName}`}
          message={`You asked to help until ${lastDay}. We'll tell you as soon as a manager answers.`}
          action={{ label: "Done", onPress: navigation.goBack }}
        />
      ) : (
        <EmptyView
          icon={HandshakeIcon}
          title={`You're helping at ${membership.groupName}`}
          message={`You can read and post there until ${lastDay}.`}
          action={{ label: "See its posts", onPress: () => openGroup(membership.groupId) }}
        />
      )}

      <BottomBar>
        <Button
          label={isPending ? "Withdraw request" : "Stop helping"}
          variant="secondary"
          onPress={() => setIsPromptOpen(true)}
        />
      </BottomBar>
      {isPromptOpen && (
        <MutationPrompt
          {...(isPending ? END_PROMPTS.pending : END_PROMPTS.active)}
          icon={LogOutIcon}
          tone="error"
          sendMutation={() => endMembership({ membershipId: membership.id })}
          onSuccess={navigation.goBack}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
