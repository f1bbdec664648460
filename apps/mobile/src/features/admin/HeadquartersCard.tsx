import { Card } from "../../components/Card";

/** The rows of Admin that only HQ admins see. */
export function HeadquartersCard() {
  return <Card title="Headquarters"></Card>;
}
