import type { PropsWithChildren } from "react";

import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { ReadOnlyBanner } from "./OfflineBanner";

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

/** A short form that needs a connection to save, with its submit button in reach of the thumb. */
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
      <ReadOnlyBanner />
      <ScrollContent>{children}</ScrollContent>
      <BottomBar>
        <FieldError message={errorMessage} />
        <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
      </BottomBar>
      <UnsavedChangesGuard hasChanges={hasChanges && !isSubmitting} />
    </Screen>
  );
}
