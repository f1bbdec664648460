import type { NavigationState, PartialState } from "@react-navigation/native";

/** Puts the tabs below the screen of a link, so that Back has a target. */
export function prependMainRoute<State extends NavigationState>(
  state: PartialState<State>,
): PartialState<State> {
  const [firstRoute] = state.routes;
  if (!firstRoute?.path || firstRoute.name === "Main") return state;
  return { ...state, routes: [{ name: "Main" }, ...state.routes] };
}
