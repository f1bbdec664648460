import LogOutIcon from "lucide-react-native/icons/log-out";
import { useState, useTransition } from "react";

import { MenuRow } from "../../components/MenuRow";
import { PromptSheet } from "../../components/PromptSheet";
import { useAppDispatch } from "../../device/appServices";
import { signOut } from "../auth/sessionThunks";

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSigningOut, startTransition] = useTransition();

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
          title="Sign out?"
          message="Kairan removes your data from this phone. You can sign in again with a new e-mail code."
          acceptLabel="Sign out of this phone"
          isLoading={isSigningOut}
          onAccept={() => startTransition(() => dispatch(signOut()))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
