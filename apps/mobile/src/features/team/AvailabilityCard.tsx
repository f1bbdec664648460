import MoonIcon from "lucide-react-native/icons/moon";
import SunIcon from "lucide-react-native/icons/sun";

import type { UserSummary } from "../../api/schema";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { describePrivateTime } from "../users/userTexts";

export function AvailabilityCard({ user }: { user: UserSummary }) {
  return (
    <Card>
      {user.status === "private" ? (
        <ListRow
          title={describePrivateTime(user)}
          titleColor="privateTime"
          subtitle="Messages and mentions arrive quietly"
          leading={<IconTile icon={MoonIcon} tone="privateTime" />}
        />
      ) : (
        <ListRow
          title="Working"
          subtitle="Messages and mentions arrive as usual"
          leading={<IconTile icon={SunIcon} tone="primary" />}
        />
      )}
    </Card>
  );
}
