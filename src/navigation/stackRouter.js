const SELF_CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Makes `goBack` and `replace` act on the screen that called them instead of the top one. A form calls them
 * when its save ends, and by then the member may have left it, or a notification may have covered it.
 */
export function extendStackRouter(router) {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !SELF_CLOSING_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      const isSourceOpen = state.routes.some((route) => route.key === action.source);
      return isSourceOpen
        ? router.getStateForAction(state, { ...action, target: state.key }, options)
        : state;
    },
  };
}
