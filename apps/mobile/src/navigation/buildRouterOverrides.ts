import type {
  NavigationAction,
  NavigationState,
  PartialState,
  Router,
} from "@react-navigation/native";

// The stack applies these to its top screen, whichever screen dispatches them.
const CLOSING_ACTION_TYPES = ["GO_BACK", "POP_TO_TOP", "REPLACE"];

export function buildRouterOverrides<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getRehydratedState: (state, options) =>
      router.getRehydratedState(state.stale === false ? state : prependMainRoute(state), options),
    getStateForAction: (state, action, options) =>
      isStaleAction(state, action) ? state : router.getStateForAction(state, action, options),
  };
}

/** Puts the tabs below the screen of a link, so that Back has a target. */
function prependMainRoute<State extends NavigationState>(
  state: PartialState<State>,
): PartialState<State> {
  const [firstRoute] = state.routes;
  if (!firstRoute?.path || firstRoute.name === "Main") return state;
  return { ...state, routes: [{ name: "Main" }, ...state.routes] };
}

/** Whether a screen closes itself after the user has left it, as after a slow response. */
function isStaleAction(
  { routes, index }: NavigationState,
  { type, source }: NavigationAction,
): boolean {
  return CLOSING_ACTION_TYPES.includes(type) && !!source && source !== routes[index]?.key;
}
