import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useAppDispatch } from "../../device/appServices";
import { groupSelected } from "../groups/currentGroupSlice";
import { useListGroupsQuery } from "../groups/groupsApi";
import { itemQueued } from "../sendQueue/sendQueueSlice";
import { DueTimeField } from "./DueTimeField";
import type { PostFormValues } from "./postForm";
import { PostTextFields } from "./PostTextFields";
import { RequireConfirmationField } from "./RequireConfirmationField";
import { TagsField } from "./TagsField";
import { TargetField } from "./TargetField";

const EMPTY_POST = {
  title: "",
  body: "",
  tagNames: [],
  requiresConfirm: false,
  confirmDueAt: null,
};

export function NewPostScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [clientId] = useState(randomUUID);
  const form = useForm<PostFormValues>({
    defaultValues: { ...EMPTY_POST, groupId: route.params.groupId },
  });
  const [groupId, requiresConfirm] = useWatch({
    control: form.control,
    name: ["groupId", "requiresConfirm"],
  });
  const { data: groups = [] } = useListGroupsQuery();
  const group = groups.find(({ id }) => id === groupId);
  const isManager = group?.isManager ?? false;
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(({ groupId, body, ...payload }) => {
    dispatch(
      itemQueued({
        id: clientId,
        kind: "post",
        targetId: groupId,
        label: `Post to ${group?.name ?? "your group"}`,
        text: body,
        payload: { ...payload, requiresConfirm: isManager && payload.requiresConfirm },
      }),
    );
    dispatch(groupSelected(groupId));
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader
            title="New post"
            dismissButton="close"
            action={
              <Button
                label="Post"
                variant="header"
                size="small"
                isLoading={isSubmitting}
                onPress={submitForm}
              />
            }
          />
        }
      >
        <TargetField groups={groups} />
        <ScrollContent>
          <PostTextFields />
          <TagsField />
          <Card>
            {isManager && <RequireConfirmationField />}
            {isManager && requiresConfirm && <DueTimeField />}
          </Card>
        </ScrollContent>
        <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
      </Screen>
    </FormProvider>
  );
}
