import { useNavigation } from "@react-navigation/native";

import { useAppDispatch } from "../../device/appServices";
import { groupSelected } from "./currentGroupSlice";

/** Returns a function that closes the stacked screens and shows a group's feed. */
export function useOpenGroup(): (groupId: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return (groupId) => {
    dispatch(groupSelected(groupId));
    navigation.navigate("Main", { screen: "Tabs", params: { screen: "Home" } }, { pop: true });
  };
}
