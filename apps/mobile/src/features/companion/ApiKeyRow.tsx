import KeyRoundIcon from "lucide-react-native/icons/key-round";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";

import type { ApiKeyResponse } from "../../api/schema";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { MutationPrompt } from "../../components/MutationPrompt";
import { formatDay } from "../../lib/dates";
import { useRevokeApiKeyMutation } from "./companionApi";

export function ApiKeyRow({ apiKey }: { apiKey: ApiKeyResponse }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const closeSheet = () => setIsSheetOpen(false);
  const usage = apiKey.lastUsedAt ? `used ${formatDay(apiKey.lastUsedAt)}` : "never used";

  return (
    <>
      <ListRow
        title={apiKey.name}
        titleWeight="medium"
        subtitle={`Ends in ${apiKey.secretSuffix} · ${usage}`}
        leading={<Icon icon={KeyRoundIcon} />}
        trailing={
          <IconButton
            icon={TrashIcon}
            label={`Revoke ${apiKey.name}`}
            color="error"
            isFlush
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <MutationPrompt
          icon={KeyRoundIcon}
          tone="error"
          title={`Revoke “${apiKey.name}”?`}
          message="The tool that uses this key stops delivering at once. What it has already delivered stays. This can't be undone."
          acceptLabel="Revoke key"
          sendMutation={() => revokeApiKey({ apiKeyId: apiKey.id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
