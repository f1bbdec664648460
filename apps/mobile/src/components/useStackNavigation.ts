import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

/** `useNavigation` with the root stack's own actions, such as `replace` and `popTo`. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<ReactNavigation.RootParamList>>();
}
