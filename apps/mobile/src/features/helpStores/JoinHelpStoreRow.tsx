import { useNavigation } from "@react-navigation/native";
import HandshakeIcon from "lucide-react-native/icons/handshake";

import { MenuRow } from "../../components/MenuRow";
import { useListOwnHelpMembershipsQuery } from "./helpStoresApi";

export function JoinHelpStoreRow() {
  const navigation = useNavigation();
  const { data: memberships = [] } = useListOwnHelpMembershipsQuery();
  const requestCount = memberships.filter((membership) => membership.state === "pending").length;

  return (
    <MenuRow
      icon={HandshakeIcon}
      title="Join a help store"
      value={requestCount > 0 ? `${requestCount} waiting` : undefined}
      onPress={() => navigation.navigate("JoinHelpStore")}
    />
  );
}
