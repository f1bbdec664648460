import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { FormProvider, useForm } from "react-hook-form";

import { getErrorMessage } from "../../api/apiError";
import type { PostResponse } from "../../api/schema";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/toast";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useAppDispatch } from "../../device/appServices";
import { deleteLocalFiles } from "../attachments/localFiles";
import { uploadFiles } from "../attachments/uploadThunks";
import { FormFallbackScreen } from "../connectivity/FormFallbackScreen";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import { getMentionedUserIds } from "../mentions/mentionRanges";
import { describeBroadcastScope } from "../posts/broadcastTarget";
import { useGetPostQuery, useUpdatePostMutation } from "../posts/postsApi";
import { DueTimeField } from "./DueTimeField";
import { EditorFields } from "./EditorFields";
import { mergeTagNames, type PostFormValues } from "./postForm";

export function EditPostScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const postQuery = useGetPostQuery({ postId: route.params.postId });
  // A copy from the offline cache can predate an edit, which saving that copy would revert.
  const post = postQuery.fulfilledTimeStamp ? postQuery.currentData : undefined;
  if (post) return <EditPostForm post={post} />;

  return <FormFallbackScreen title="Edit post" query={postQuery} />;
}

function EditPostForm({ post }: { post: PostResponse }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [updatePost] = useUpdatePostMutation();
  const form = useForm<PostFormValues>({
    defaultValues: {
      ...post,
      // Only selects who is offered for a mention. The server drops anyone without a copy.
      broadcastTarget: post.broadcastId ? "allStores" : null,
      tagNames: post.tags.map((tag) => tag.name),
      typedTagName: "",
      files: post.attachments,
    },
  });
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const { title, body, confirmDueAt, mentions, files } = values;
    const attachmentIds = await dispatch(uploadFiles(files)).catch((error: unknown) =>
      showToast("error", getErrorMessage(error)),
    );
    if (!attachmentIds) return;

    const mentionedUserIds = getMentionedUserIds({ text: body, mentions });
    const tagNames = mergeTagNames(values.tagNames, values.typedTagName);
    const changes = { title, body, tagNames, confirmDueAt, attachmentIds, mentionedUserIds };
    const { error } = await updatePost({ postId: post.id, ...changes });
    if (error) return;
    void dispatch(deleteLocalFiles(files));
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader
            title="Edit post"
            subtitle={post.broadcastId ? describeBroadcastScope(post) : post.groupName}
            dismissButton="close"
            action={
              <Button
                label="Save"
                variant="header"
                size="small"
                isLoading={isSubmitting}
                onPress={submitForm}
              />
            }
          />
        }
      >
        <ReadOnlyBanner />
        <EditorFields form={form}>
          <Card>{post.requiresConfirm && <DueTimeField />}</Card>
        </EditorFields>
        <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
      </Screen>
    </FormProvider>
  );
}
