import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import { useController, useForm } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import { Card } from "../../components/Card";
import { FieldError } from "../../components/FieldError";
import { FormField } from "../../components/FormField";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { useServerError } from "../../components/useServerError";
import { useStackNavigation } from "../../components/useStackNavigation";
import { useAppDispatch } from "../../device/appServices";
import { buildRequiredTextRules } from "../../lib/validation";
import { INVITE_CODE_FIELD } from "../auth/inviteCodeField";
import { FormScreen } from "../connectivity/FormScreen";
import {
  cacheOwnHelpMembership,
  useListOwnHelpMembershipsQuery,
  useRequestHelpMembershipMutation,
} from "./helpStoresApi";
import { LastDayRow, MAX_HELP_DAY_COUNT } from "./LastDayRow";
import { OwnHelpMembershipRow } from "./OwnHelpMembershipRow";

const DEFAULT_HELP_DAY_COUNT = 7;

export function JoinHelpStoreScreen() {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const { data: memberships = [] } = useListOwnHelpMembershipsQuery();
  const [requestMembership] = useRequestHelpMembershipMutation();
  const form = useForm({
    defaultValues: {
      code: "",
      expiresAt: endOfDay(addDays(new Date(), DEFAULT_HELP_DAY_COUNT)).toISOString(),
    },
  });
  const showServerError = useServerError(form);
  const { field: expiresAtField } = useController({ control: form.control, name: "expiresAt" });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const { data: membership, error } = await requestMembership(values);
    if (!membership) return showServerError(error);
    dispatch(cacheOwnHelpMembership(membership));
    navigation.replace("HelpMembership", { membershipId: membership.id });
  });

  return (
    <FormScreen
      title="Join a help store"
      submitLabel="Ask to join"
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      <IconTile icon={HandshakeIcon} tone="orange" size={56} />
      <Text role="heading" variant="headline">
        Helping at another store?
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant">
        Ask its manager for the help code. Once they approve, you can read and post there for up to{" "}
        {MAX_HELP_DAY_COUNT} days.
      </Text>
      <FormField
        {...INVITE_CODE_FIELD}
        control={form.control}
        name="code"
        label="Help code"
        rules={buildRequiredTextRules(
          fieldLimits.JoinHelpStoreRequest.code,
          "Enter the help code.",
        )}
      />
      <Card>
        <LastDayRow expiresAt={expiresAtField.value} onChange={expiresAtField.onChange} />
      </Card>
      <FieldError message={errors.expiresAt?.message} />
      <Card title="Your help stores">
        {memberships.map((membership) => (
          <OwnHelpMembershipRow key={membership.id} membership={membership} />
        ))}
      </Card>
    </FormScreen>
  );
}
