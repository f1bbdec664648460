import type { PropsWithChildren } from "react";

import { BottomBar } from "./BottomBar";
import { Button } from "./Button";
import { FieldError } from "./FieldError";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollContent } from "./ScrollContent";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  /** Whether closing the screen would lose typed text. */
  hasChanges?: boolean;
  /** An error that belongs to no field. */
  errorMessage?: string;
  onSubmit: () => void;
}

/** A short form with its submit button in reach of the thumb. */
export function FormScreen({
  title,
  submitLabel,
  isSubmitting,
  hasChanges = false,
  errorMessage,
  onSubmit,
  children,
}: FormScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} dismissButton="close" />}>
      <ScrollContent>{children}</ScrollContent>
      <BottomBar>
        <FieldError message={errorMessage} />
        <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
      </BottomBar>
      <UnsavedChangesGuard hasChanges={hasChanges && !isSubmitting} />
    </Screen>
  );
}
