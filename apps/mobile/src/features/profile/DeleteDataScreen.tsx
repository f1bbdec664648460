import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import DatabaseBackupIcon from "lucide-react-native/icons/database-backup";
import FileTextIcon from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import MessageCircleIcon from "lucide-react-native/icons/message-circle";
import TrashIcon from "lucide-react-native/icons/trash";
import UserIcon from "lucide-react-native/icons/user";
import UsersIcon from "lucide-react-native/icons/users";
import { useState } from "react";
import { useSelector } from "react-redux";

import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconText } from "../../components/IconText";
import { MutationPrompt } from "../../components/MutationPrompt";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { Text } from "../../components/Text";
import { useAppDispatch } from "../../device/appServices";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { DeletionEffectRow } from "./DeletionEffectRow";
import { requestDeletion } from "./requestDeletion";

const DELETED_DATA = [
  { icon: UserIcon, title: "Your profile", detail: "Name, photo and e-mail address" },
  { icon: MessageCircleIcon, title: "Your messages and comments", detail: "For everyone" },
  { icon: ImageIcon, title: "Your photos and files", detail: "Also those on your posts" },
  {
    icon: ChartColumnIcon,
    title: "Your activity",
    detail: "Survey results, confirmations and notifications",
  },
];

const RETAINED_DATA = [
  { icon: FileTextIcon, title: "The text of your posts", detail: "Shown under “Former member”" },
  { icon: UsersIcon, title: "What others wrote", detail: "Your name is taken out of @mentions" },
];

export function DeleteDataScreen() {
  const dispatch = useAppDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Delete my data" />} background="background">
      <OfflineBanner text="Offline – deleting needs a connection" />
      <ScrollContent>
        <Text color="onSurfaceVariant">
          This closes your account and signs you out on every phone. Deleting starts at once.
        </Text>
        <Card title="What is deleted">
          {DELETED_DATA.map((effect) => (
            <DeletionEffectRow key={effect.title} tone="error" {...effect} />
          ))}
        </Card>
        <Card title="What stays">
          {RETAINED_DATA.map((effect) => (
            <DeletionEffectRow key={effect.title} tone="primary" {...effect} />
          ))}
        </Card>
        <IconText
          icon={DatabaseBackupIcon}
          text="Your company's backups and its survey site keep their own copies. Ask headquarters about those."
        />
      </ScrollContent>
      <BottomBar>
        <Button
          label="Delete my data"
          variant={isOnline ? "destructive" : "disabled"}
          disabled={!isOnline}
          onPress={() => setIsPromptOpen(true)}
        />
      </BottomBar>
      {isPromptOpen && (
        <MutationPrompt
          icon={TrashIcon}
          tone="error"
          title="Delete your data?"
          message="This can't be undone, not even by your manager. To use Kairan again, you'll need a new invite code."
          acceptLabel="Delete permanently"
          cancelLabel="Keep my account"
          sendMutation={() => dispatch(requestDeletion())}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Screen>
  );
}
