import LogOutIcon from "lucide-react-native/icons/log-out";
import { useState, useTransition } from "react";
import { useSelector } from "react-redux";

import { MenuRow } from "../../components/MenuRow";
import { PromptSheet } from "../../components/PromptSheet";
import { useAppDispatch } from "../../device/appServices";
import { formatCount } from "../../lib/text";
import { signOut } from "../auth/sessionThunks";
import { selectQueueItems } from "../sendQueue/sendQueueSlice";

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSigningOut, startTransition] = useTransition();
  const unsentCount = useSelector(selectQueueItems).length;

  return (
    <>
      <MenuRow
        icon={LogOutIcon}
        title="Sign out"
        trailingIcon={null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PromptSheet
          icon={LogOutIcon}
          tone={unsentCount > 0 ? "error" : "primary"}
          title="Sign out?"
          message={
            unsentCount > 0
              ? `Your Outbox has ${formatCount(unsentCount, "unsent item")}, which will be lost if you sign out now.`
              : "Kairan removes your drafts and saved data from this phone. You can sign in again with a new e-mail code."
          }
          acceptLabel="Sign out of this phone"
          isLoading={isSigningOut}
          onAccept={() => startTransition(() => dispatch(signOut()))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
