import KeyRoundIcon from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import type { CreatedApiKey } from "../../api/schema";
import { FormField } from "../../components/FormField";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Text } from "../../components/Text";
import { useServerError } from "../../components/useServerError";
import { buildRequiredTextRules } from "../../lib/validation";
import { FormScreen } from "../connectivity/FormScreen";
import { ApiKeySecretView } from "./ApiKeySecretView";
import { useCreateApiKeyMutation } from "./companionApi";

const TITLE = "New API key";

export function NewApiKeyScreen() {
  const [apiKey, setApiKey] = useState<CreatedApiKey>();

  if (!apiKey) return <ApiKeyForm onCreate={setApiKey} />;

  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={apiKey.name} dismissButton="close" />}>
      <ApiKeySecretView secret={apiKey.secret} />
    </Screen>
  );
}

function ApiKeyForm({ onCreate }: { onCreate: (apiKey: CreatedApiKey) => void }) {
  const [createApiKey] = useCreateApiKeyMutation();
  const form = useForm({ defaultValues: { name: "" } });
  const showServerError = useServerError(form);
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const { data: apiKey, error } = await createApiKey(values);
    if (!apiKey) return showServerError(error);
    onCreate(apiKey);
  });

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Create key"
      isSubmitting={isSubmitting}
      hasChanges={isDirty}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      <FormField
        control={form.control}
        name="name"
        rules={buildRequiredTextRules(
          fieldLimits.CreateApiKeyRequest.name,
          "Enter the name of the tool.",
        )}
        label="Name"
        placeholder="Staff survey"
        icon={KeyRoundIcon}
        autoFocus
      />
      <Text variant="bodySmall" color="onSurfaceMuted">
        Give each tool its own key, so that you can revoke one without stopping the others.
      </Text>
    </FormScreen>
  );
}
