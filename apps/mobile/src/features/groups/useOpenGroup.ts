import { type NavigationProp, useNavigation } from "@react-navigation/native";

import { type AppDispatch, useAppDispatch } from "../../device/appServices";
import { groupSelected } from "./currentGroupSlice";

export type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, "navigate">;

/** Closes the stacked screens and selects the Home tab. */
export function openHome(navigation: Navigation): void {
  navigation.navigate("Main", { screen: "Tabs", params: { screen: "Home" } }, { pop: true });
}

/** Opens Home on the feed of `groupId`. */
export function openGroup(navigation: Navigation, dispatch: AppDispatch, groupId: string): void {
  dispatch(groupSelected(groupId));
  openHome(navigation);
}

export function useOpenGroup(): (groupId: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (groupId) => openGroup(navigation, dispatch, groupId);
}
