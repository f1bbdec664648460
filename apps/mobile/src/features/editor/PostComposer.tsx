import { type PropsWithChildren, useState } from "react";
import { FormProvider, type UseFormReturn, useWatch } from "react-hook-form";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/toast";
import { useStackNavigation } from "../../components/useStackNavigation";
import { useAppDispatch } from "../../device/appServices";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { groupSelected } from "../groups/currentGroupSlice";
import { useListGroupsQuery } from "../groups/groupsApi";
import type { ChosenStore } from "../posts/broadcastTarget";
import type { NewQueueItem } from "../sendQueue/queueItem";
import { DueTimeField } from "./DueTimeField";
import { EditorFields } from "./EditorFields";
import { canRequireConfirmation, type PostFormValues } from "./postForm";
import { convertToQueueItem } from "./queuedPost";
import { RequireConfirmationField } from "./RequireConfirmationField";
import { SendBroadcastSheet } from "./SendBroadcastSheet";
import { StorePicker } from "./StorePicker";
import { TargetField } from "./TargetField";

interface PostComposerProps extends PropsWithChildren {
  form: UseFormReturn<PostFormValues>;
  clientId: string;
  title: string;
  subtitle?: string;
  onSubmit: (item: NewQueueItem<"post">) => void;
}

/** The editor of a post that the server does not have yet. `children` follow its fields. */
export function PostComposer({ form, clientId, onSubmit, children, ...titles }: PostComposerProps) {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const [groupId, broadcastTarget, requiresConfirm] = useWatch({
    control: form.control,
    name: ["groupId", "broadcastTarget", "requiresConfirm"],
  });
  const { data: groups = [] } = useListGroupsQuery();
  const group = groups.find(({ id }) => id === groupId);
  const showsConfirmationFields = canRequireConfirmation(broadcastTarget, group);
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  // Null while the store picker is closed.
  const [pickerStores, setPickerStores] = useState<ChosenStore[] | null>(null);

  const submitForm = form.handleSubmit((values) => {
    // The first press of a double tap has already closed the screen.
    if (!navigation.isFocused()) return;
    // The user can lose a group while its post is a draft or in the queue.
    if (!broadcastTarget && !group) return showToast("error", "Choose a group to post to.");
    onSubmit(convertToQueueItem(clientId, values, group));
    if (broadcastTarget) {
      setIsSendSheetOpen(false);
      navigation.popTo("Broadcasts");
    } else {
      dispatch(groupSelected(groupId));
      navigation.goBack();
    }
  });
  const openSendSheet = form.handleSubmit(() => setIsSendSheetOpen(true));

  function resetStoreSelection(): void {
    setIsSendSheetOpen(false);
    setPickerStores([]);
  }

  function applyStoreSelection(stores: ChosenStore[]): void {
    if (stores.length > 0) form.setValue("broadcastTarget", stores, { shouldDirty: true });
    setPickerStores(null);
  }

  if (pickerStores)
    return <StorePicker initialStores={pickerStores} onClose={applyStoreSelection} />;

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader
            {...titles}
            dismissButton="close"
            action={
              <Button
                label="Post"
                variant="header"
                size="small"
                onPress={broadcastTarget ? openSendSheet : submitForm}
              />
            }
          />
        }
      >
        <OfflineBanner text="Offline – you can still post" />
        <TargetField
          groups={groups}
          onChooseStores={() =>
            setPickerStores(Array.isArray(broadcastTarget) ? broadcastTarget : [])
          }
        />
        <EditorFields form={form}>
          <Card>
            {showsConfirmationFields && <RequireConfirmationField />}
            {showsConfirmationFields && requiresConfirm && <DueTimeField />}
          </Card>
          {children}
        </EditorFields>
        {isSendSheetOpen && broadcastTarget && (
          <SendBroadcastSheet
            target={broadcastTarget}
            requiresConfirm={requiresConfirm}
            onSend={submitForm}
            onChooseStores={resetStoreSelection}
            onClose={() => setIsSendSheetOpen(false)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
