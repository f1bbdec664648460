import BanIcon from "lucide-react-native/icons/ban";

import type { MessageResponse } from "../../../api/schema";
import { IconText } from "../../../components/IconText";
import { MessageLayout } from "./MessageLayout";
import { MessageQuote } from "./MessageQuote";

interface MessageRowProps {
  message: MessageResponse;
  startsGroup: boolean;
  onOpenMenu: () => void;
}

export function MessageRow({ message, startsGroup, onOpenMenu }: MessageRowProps) {
  return (
    <MessageLayout
      message={message}
      file={message.attachment}
      startsGroup={startsGroup}
      quote={message.replyToId !== null && <MessageQuote message={message.replyTo} />}
      onOpenMenu={message.deleted ? undefined : onOpenMenu}
    >
      {message.deleted && <IconText icon={BanIcon} text="This message was deleted" />}
    </MessageLayout>
  );
}
