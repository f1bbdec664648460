import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { FormProvider, type UseFormReturn, useWatch } from "react-hook-form";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { useAppDispatch } from "../../device/appServices";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { groupSelected } from "../groups/currentGroupSlice";
import { useListGroupsQuery } from "../groups/groupsApi";
import { MentionPicker } from "../mentions/MentionPicker";
import type { NewQueueItem } from "../sendQueue/queueItem";
import { DueTimeField } from "./DueTimeField";
import { EditorToolbar } from "./EditorToolbar";
import { FilesField } from "./FilesField";
import type { PostFormValues } from "./postForm";
import { PostTextFields } from "./PostTextFields";
import { convertToQueueItem } from "./queuedPost";
import { RequireConfirmationField } from "./RequireConfirmationField";
import { TagsField } from "./TagsField";
import { TargetField } from "./TargetField";
import { useBodyMentions } from "./useBodyMentions";

interface PostComposerProps extends PropsWithChildren {
  form: UseFormReturn<PostFormValues>;
  clientId: string;
  title: string;
  subtitle?: string;
  onSubmit: (item: NewQueueItem<"post">) => void;
}

/** The editor of a post that the server does not have yet. `children` follow its fields. */
export function PostComposer({ form, clientId, onSubmit, children, ...titles }: PostComposerProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [groupId, requiresConfirm] = useWatch({
    control: form.control,
    name: ["groupId", "requiresConfirm"],
  });
  const { data: groups = [] } = useListGroupsQuery();
  const group = groups.find(({ id }) => id === groupId);
  const bodyMentions = useBodyMentions(form);

  const submitForm = form.handleSubmit((values) => {
    // The first press of a double tap has already closed the screen.
    if (!navigation.isFocused()) return;
    onSubmit(convertToQueueItem(clientId, values, group));
    dispatch(groupSelected(groupId));
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader
            {...titles}
            dismissButton="close"
            action={<Button label="Post" variant="header" size="small" onPress={submitForm} />}
          />
        }
      >
        <OfflineBanner text="Offline – you can still post" />
        <TargetField groups={groups} />
        <ScrollContent>
          <PostTextFields bodyController={bodyMentions.controller} />
          <FilesField />
          <TagsField />
          <Card>
            {group?.isManager && <RequireConfirmationField />}
            {group?.isManager && requiresConfirm && <DueTimeField />}
          </Card>
          {children}
        </ScrollContent>
        <MentionPicker {...bodyMentions} />
        <EditorToolbar onMention={bodyMentions.controller.startMention} />
      </Screen>
    </FormProvider>
  );
}
