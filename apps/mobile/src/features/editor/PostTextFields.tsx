import { useImperativeHandle } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { fieldLimits } from "../../api/fieldLimits";
import { FieldError } from "../../components/FieldError";
import { GrowingTextInput } from "../../components/GrowingTextInput";
import { Text } from "../../components/Text";
import { countCharacters, formatNumber } from "../../lib/text";
import { buildRequiredTextRules } from "../../lib/validation";
import { spacing } from "../../theme/tokens";
import { MentionInput } from "../mentions/MentionInput";
import type { MentionController } from "../mentions/useMentionInput";
import type { PostFormValues } from "./postForm";

const LIMITS = fieldLimits.CreatePostRequest;

export function PostTextFields({ bodyController }: { bodyController: MentionController }) {
  const title = useController<PostFormValues, "title">({
    name: "title",
    rules: buildRequiredTextRules(LIMITS.title, "Give your post a title."),
  });
  const body = useController<PostFormValues, "body">({
    name: "body",
    rules: buildRequiredTextRules(LIMITS.body, "Write a few words."),
  });
  // Lets the form focus the body when it is invalid.
  useImperativeHandle(body.field.ref, () => bodyController.inputRef.current);
  const bodyLength = countCharacters(body.field.value);

  return (
    <View style={styles.fields}>
      <GrowingTextInput
        ref={title.field.ref}
        aria-label="Title"
        placeholder="Title"
        variant="headline"
        value={title.field.value}
        onChangeText={(text) => title.field.onChange(text.replace(/[\r\n]+/g, " "))}
      />
      <FieldError message={title.fieldState.error?.message} />
      <MentionInput
        controller={bodyController}
        aria-label="Post text"
        placeholder="What should the team know?"
        // Without its minimum height, an empty field has its error directly beneath the placeholder.
        style={!body.fieldState.invalid && styles.body}
      />
      <FieldError message={body.fieldState.error?.message} />
      <Text
        variant="caption"
        align="right"
        color={bodyLength > LIMITS.body.maxLength ? "error" : "onSurfaceMuted"}
      >
        {formatNumber(bodyLength)} / {formatNumber(LIMITS.body.maxLength)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  body: { minHeight: 120 },
});
