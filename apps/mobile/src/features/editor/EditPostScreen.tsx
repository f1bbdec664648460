import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { FormProvider, useForm } from "react-hook-form";

import type { PostResponse } from "../../api/schema";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { MentionPicker } from "../mentions/MentionPicker";
import { useGetPostQuery, useUpdatePostMutation } from "../posts/postsApi";
import { DueTimeField } from "./DueTimeField";
import type { PostFormValues } from "./postForm";
import { PostTextFields } from "./PostTextFields";
import { TagsField } from "./TagsField";
import { useBodyMentions } from "./useBodyMentions";

export function EditPostScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const postQuery = useGetPostQuery({ postId: route.params.postId });
  if (postQuery.currentData) return <EditPostForm post={postQuery.currentData} />;

  return (
    <Screen header={<ScreenHeader title="Edit post" dismissButton="close" />}>
      <QueryFallback query={postQuery} />
    </Screen>
  );
}

function EditPostForm({ post }: { post: PostResponse }) {
  const navigation = useNavigation();
  const [updatePost] = useUpdatePostMutation();
  const form = useForm<PostFormValues>({
    defaultValues: { ...post, tagNames: post.tags.map((tag) => tag.name) },
  });
  const { isDirty, isSubmitting } = form.formState;
  const bodyMentions = useBodyMentions(form);

  const submitForm = form.handleSubmit(async ({ title, body, tagNames, confirmDueAt }) => {
    const { error } = await updatePost({ postId: post.id, title, body, tagNames, confirmDueAt });
    if (!error) navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader
            title="Edit post"
            subtitle={post.groupName}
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
        <ScrollContent>
          <PostTextFields bodyController={bodyMentions.controller} />
          <TagsField />
          <Card>{post.requiresConfirm && <DueTimeField />}</Card>
        </ScrollContent>
        <MentionPicker {...bodyMentions} />
        <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
      </Screen>
    </FormProvider>
  );
}
