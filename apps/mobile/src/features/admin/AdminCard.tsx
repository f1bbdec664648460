import { useNavigation } from "@react-navigation/native";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";

import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { useGetAdminOverviewQuery } from "./adminApi";

/** The entry to Admin on the Me tab. Renders nothing for an employee. */
export function AdminCard() {
  const navigation = useNavigation();
  const { data: user } = useGetCurrentUserQuery();
  const hasAccess = !!user && user.role !== "employee";
  const { data: overview } = useGetAdminOverviewQuery(undefined, { skip: !hasAccess });
  if (!hasAccess) return null;

  return (
    <Card>
      <MenuRow
        icon={ShieldCheckIcon}
        title="Admin"
        badgeCount={overview?.helpRequestCount}
        onPress={() => navigation.navigate("Admin")}
      />
    </Card>
  );
}
