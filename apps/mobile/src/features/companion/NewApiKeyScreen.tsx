import KeyRoundIcon from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import type { CreatedApiKey } from "../../api/schema";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { FormField } from "../../components/FormField";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { setServerError } from "../../components/setServerError";
import { Text } from "../../components/Text";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { buildRequiredTextRules } from "../../lib/validation";
import { ApiKeySecretView } from "./ApiKeySecretView";
import { useCreateApiKeyMutation } from "./companionApi";

export function NewApiKeyScreen() {
  const [apiKey, setApiKey] = useState<CreatedApiKey>();

  return (
    <Screen
      header={<ScreenHeader title="New API key" subtitle={apiKey?.name} dismissButton="close" />}
    >
      {apiKey ? <ApiKeySecretView secret={apiKey.secret} /> : <ApiKeyForm onCreate={setApiKey} />}
    </Screen>
  );
}

function ApiKeyForm({ onCreate }: { onCreate: (apiKey: CreatedApiKey) => void }) {
  const [createApiKey] = useCreateApiKeyMutation();
  const form = useForm({ defaultValues: { name: "" } });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const { data: apiKey, error } = await createApiKey(values);
    if (!apiKey) return setServerError(form, error);
    onCreate(apiKey);
  });

  return (
    <>
      <ScrollContent>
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
      </ScrollContent>
      <BottomBar>
        <FieldError message={errors.root?.message} />
        <Button label="Create key" isLoading={isSubmitting} onPress={submitForm} />
      </BottomBar>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </>
  );
}
