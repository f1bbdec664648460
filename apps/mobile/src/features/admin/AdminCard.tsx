import { useNavigation } from "@react-navigation/native";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";

import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { useGetCurrentUserQuery } from "../auth/authApi";

/** The entry to Admin on the Me tab. Renders nothing for an employee. */
export function AdminCard() {
  const navigation = useNavigation();
  const { data: user } = useGetCurrentUserQuery();
  if (!user || user.role === "employee") return null;

  return (
    <Card>
      <MenuRow icon={ShieldCheckIcon} title="Admin" onPress={() => navigation.navigate("Admin")} />
    </Card>
  );
}
