import { useNavigation } from "@react-navigation/native";
import LinkIcon from "lucide-react-native/icons/link";

import { MenuRow } from "../../components/MenuRow";
import { useGetLinkSettingsQuery } from "./companionApi";

/** The row of Admin that opens the link settings and API keys. */
export function CompanionToolsRow() {
  const navigation = useNavigation();
  const { data: settings } = useGetLinkSettingsQuery();
  const linkCount = Object.values(settings ?? {}).filter(Boolean).length;

  return (
    <MenuRow
      icon={LinkIcon}
      title="Companion tools"
      value={linkCount > 0 ? `${linkCount} linked` : undefined}
      onPress={() => navigation.navigate("CompanionTools")}
    />
  );
}
