import { useNavigation } from "@react-navigation/native";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import StoreIcon from "lucide-react-native/icons/store";

import { isApiError } from "../../api/apiError";
import { PromptSheet } from "../../components/PromptSheet";
import { formatCount, formatPersonCount } from "../../lib/text";
import { useGetBroadcastAudienceQuery } from "../broadcasts/broadcastsApi";
import { type BroadcastTarget, describeTarget, getStoreSelection } from "../posts/broadcastTarget";

interface SendBroadcastSheetProps {
  target: BroadcastTarget;
  requiresConfirm: boolean;
  onSend: () => void;
  onChooseStores: () => void;
  onClose: () => void;
}

/** The last step of a broadcast, which says how many stores and people it reaches. */
export function SendBroadcastSheet(props: SendBroadcastSheetProps) {
  const { target, requiresConfirm, onSend, onChooseStores, onClose } = props;
  const navigation = useNavigation();
  const { data: audience, error } = useGetBroadcastAudienceQuery(getStoreSelection(target));

  function describeAudience(): string {
    if (audience) {
      const { personCount, storeCount } = audience;
      return `This reaches ${formatPersonCount(personCount)} in ${formatCount(storeCount, "store")}.`;
    }
    return error ? "We can't count the people right now." : "Counting stores and people…";
  }

  if (isApiError(error) && error.field === "storeIds") {
    // The server refuses "allStores" only if the organization has no store.
    const prompt =
      target === "allStores"
        ? {
            title: "There are no stores yet",
            message: "Create your first store, then come back here to send this broadcast.",
            acceptLabel: "Create a store",
            onAccept: () => navigation.navigate("NewStore"),
          }
        : {
            title: "Check the stores",
            message: error.message,
            acceptLabel: "Choose stores",
            onAccept: onChooseStores,
          };
    return (
      <PromptSheet {...prompt} icon={StoreIcon} cancelLabel="Keep editing" onClose={onClose} />
    );
  }

  const effect = requiresConfirm ? "notified and asked to confirm" : "notified";
  return (
    <PromptSheet
      icon={MegaphoneIcon}
      title={`Send to ${describeTarget(target)}?`}
      message={`${describeAudience()} Everyone will be ${effect}.`}
      acceptLabel="Send"
      cancelLabel="Keep editing"
      onAccept={onSend}
      onClose={onClose}
    />
  );
}
