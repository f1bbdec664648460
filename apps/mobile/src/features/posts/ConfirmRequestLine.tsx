import PinIcon from "lucide-react-native/icons/pin";

import type { PostResponse } from "../../api/schema";
import { Label } from "../../components/Label";
import { SplitRow } from "../../components/SplitRow";
import { DueTime } from "./DueTime";

/** The badge and due time above a post that the user has yet to confirm. */
export function ConfirmRequestLine({ post }: { post: PostResponse }) {
  return (
    <SplitRow>
      <Label text="Please confirm" tone="warningSolid" icon={PinIcon} />
      {post.confirmDueAt && <DueTime dueAt={post.confirmDueAt} />}
    </SplitRow>
  );
}
