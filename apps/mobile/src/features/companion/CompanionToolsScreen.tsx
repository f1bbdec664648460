import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";

import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { Text } from "../../components/Text";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import { ApiKeyRow } from "./ApiKeyRow";
import { useGetLinkSettingsQuery, useListApiKeysQuery } from "./companionApi";
import { COMPANION_TOOLS } from "./companionTools";

const SCHEME_AND_TRAILING_SLASH = /^https:\/\/|\/$/g;

export function CompanionToolsScreen() {
  return (
    <Screen header={<ScreenHeader title="Companion tools" />} background="background">
      <ReadOnlyBanner />
      <CompanionSettings />
    </Screen>
  );
}

function CompanionSettings() {
  const navigation = useNavigation();
  const settingsQuery = useGetLinkSettingsQuery();
  // No event reports the use of a key.
  const keysQuery = useListApiKeysQuery(undefined, { refetchOnMountOrArgChange: true });
  const settings = settingsQuery.data;

  if (!settings) return <QueryFallback query={settingsQuery} />;
  if (!keysQuery.data) return <QueryFallback query={keysQuery} />;

  return (
    <ScrollContent>
      <Card title="Links on the Me tab">
        {COMPANION_TOOLS.map(({ field, ...tool }) => (
          <MenuRow
            key={field}
            {...tool}
            subtitle={settings[field]?.replace(SCHEME_AND_TRAILING_SLASH, "") ?? "Not linked"}
            onPress={() => navigation.navigate("LinkSettings", { focusedField: field })}
          />
        ))}
      </Card>
      <Card title="API keys">
        {keysQuery.data.items.map((apiKey) => (
          <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
        ))}
        <MenuRow
          icon={PlusIcon}
          title="New API key"
          onPress={() => navigation.navigate("NewApiKey")}
        />
      </Card>
      <Text variant="bodySmall" color="onSurfaceMuted">
        A key lets a tool deliver reports and survey results. It can't read anything in Kairan.
      </Text>
    </ScrollContent>
  );
}
