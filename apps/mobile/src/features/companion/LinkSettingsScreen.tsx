import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import type { LinkSettingsResponse } from "../../api/schema";
import { FormField } from "../../components/FormField";
import { Text } from "../../components/Text";
import { useServerError } from "../../components/useServerError";
import { FormFallbackScreen } from "../connectivity/FormFallbackScreen";
import { FormScreen } from "../connectivity/FormScreen";
import { useGetLinkSettingsQuery, useUpdateLinkSettingsMutation } from "./companionApi";
import { COMPANION_TOOLS, type LinkField } from "./companionTools";

const TITLE = "Edit links";

export function LinkSettingsScreen({ route }: StaticScreenProps<{ focusedField: LinkField }>) {
  const settingsQuery = useGetLinkSettingsQuery();

  if (settingsQuery.data) {
    return (
      <LinkSettingsForm settings={settingsQuery.data} focusedField={route.params.focusedField} />
    );
  }

  return <FormFallbackScreen title={TITLE} query={settingsQuery} />;
}

interface LinkSettingsFormProps {
  settings: LinkSettingsResponse;
  focusedField: LinkField;
}

/** The server alone validates the addresses, and its error appears beside the field. */
function LinkSettingsForm({ settings, focusedField }: LinkSettingsFormProps) {
  const navigation = useNavigation();
  const [updateLinkSettings] = useUpdateLinkSettingsMutation();
  const form = useForm({
    defaultValues: {
      mysteryShopperUrl: settings.mysteryShopperUrl ?? "",
      supervisorUrl: settings.supervisorUrl ?? "",
      surveyResultsUrl: settings.surveyResultsUrl ?? "",
    },
  });
  const showServerError = useServerError(form);
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const { error } = await updateLinkSettings(values);
    if (error) return showServerError(error);
    navigation.goBack();
  });

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save links"
      isSubmitting={isSubmitting}
      hasChanges={isDirty}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      {COMPANION_TOOLS.map(({ field, title, icon }) => (
        <FormField
          key={field}
          control={form.control}
          name={field}
          label={title}
          icon={icon}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={field === focusedField}
        />
      ))}
      <Text variant="bodySmall" color="onSurfaceMuted">
        Leave an address empty to hide its link. Only managers and headquarters see the supervisor
        site.
      </Text>
    </FormScreen>
  );
}
