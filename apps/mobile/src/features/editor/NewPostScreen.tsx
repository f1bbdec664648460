import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import TrashIcon from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSelector, useStore } from "react-redux";

import { DiscardButton } from "../../components/DiscardButton";
import { useAppDispatch } from "../../device/appServices";
import { deleteLocalFiles } from "../attachments/localFiles";
import type { NewQueueItem } from "../sendQueue/queueItem";
import { itemQueued } from "../sendQueue/sendQueueSlice";
import { PostComposer } from "./PostComposer";
import { draftRemoved, draftSaved, selectPostDraft } from "./postDraftsSlice";
import { EMPTY_POST, hasContent, type PostFormValues } from "./postForm";

const DISCARD_PROMPT = {
  title: "Discard this draft?",
  message: "Its text and attachments will be gone from Kairan.",
  acceptLabel: "Discard",
  cancelLabel: "Keep editing",
};

type NewPostParams = { groupId: string; broadcastTarget?: "allStores" };

export function NewPostScreen({ route }: StaticScreenProps<NewPostParams>) {
  const { groupId } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [clientId] = useState(randomUUID);
  const hasDraft = useSelector((state: RootState) => !!selectPostDraft(state, groupId));
  const savedDraft = selectPostDraft(store.getState(), groupId);
  const form = useForm<PostFormValues>({
    defaultValues: {
      ...EMPTY_POST,
      groupId,
      ...savedDraft,
      broadcastTarget: savedDraft?.broadcastTarget ?? route.params.broadcastTarget ?? null,
    },
  });

  useEffect(() => {
    function saveDraft({ values }: { values: PostFormValues }): void {
      // The store freezes what it receives, and the form goes on mutating `values`.
      const draft = { groupId, values: structuredClone(values) };
      dispatch(hasContent(values) ? draftSaved(draft) : draftRemoved(groupId));
    }
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [dispatch, form, groupId]);

  function queuePost(item: NewQueueItem<"post">): void {
    dispatch(itemQueued(item));
    dispatch(draftRemoved(groupId));
  }

  function discardDraft(): void {
    void dispatch(deleteLocalFiles(form.getValues("files")));
    dispatch(draftRemoved(groupId));
    navigation.goBack();
  }

  return (
    <PostComposer
      form={form}
      clientId={clientId}
      title="New post"
      subtitle={hasDraft ? "Draft saved" : undefined}
      onSubmit={queuePost}
    >
      {hasDraft && (
        <View style={styles.discard}>
          <DiscardButton
            label="Discard draft"
            icon={TrashIcon}
            prompt={DISCARD_PROMPT}
            onDiscard={discardDraft}
          />
        </View>
      )}
    </PostComposer>
  );
}

const styles = StyleSheet.create({
  discard: { alignSelf: "center", marginTop: "auto" },
});
