import { Card } from "../../components/Card";
import { BroadcastsMenuRow } from "../broadcasts/BroadcastsMenuRow";
import { CompanionToolsRow } from "../companion/CompanionToolsRow";

/** The rows of Admin that only HQ admins see. */
export function HeadquartersCard() {
  return (
    <Card title="Headquarters">
      <BroadcastsMenuRow />
      <CompanionToolsRow />
    </Card>
  );
}
