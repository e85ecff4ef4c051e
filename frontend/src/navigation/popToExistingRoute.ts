import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/**
 * Makes `navigate` pop to a route with the same `getId`, as from a conversation to its profile and back.
 * By default the router moves that route to the top, and the native stack does not support reordering its screens.
 */
export function popToExistingRoute<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { type, payload } = action;
      const routeName = payload && 'name' in payload ? String(payload.name) : '';
      const shouldPop = type === 'NAVIGATE' && options.routeGetIdList[routeName] !== undefined;
      const nextAction = shouldPop ? { ...action, payload: { ...payload, pop: true } } : action;
      return router.getStateForAction(state, nextAction, options);
    },
  };
}
