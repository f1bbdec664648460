import { type NavigationProp, useNavigation } from "@react-navigation/native";

import { type AppDispatch, useAppDispatch } from "../../device/appServices";
import { groupSelected } from "./currentGroupSlice";

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, "navigate">;

/** Closes the stacked screens and shows the feed of `groupId`. */
export function openGroup(navigation: Navigation, dispatch: AppDispatch, groupId: string): void {
  dispatch(groupSelected(groupId));
  navigation.navigate("Main", { screen: "Tabs", params: { screen: "Home" } }, { pop: true });
}

export function useOpenGroup(): (groupId: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (groupId) => openGroup(navigation, dispatch, groupId);
}
