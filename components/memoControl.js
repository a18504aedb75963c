import { memo } from "react";
import useLatestCallback from "use-latest-callback";

/**
 * `memo` for a control, whose `handler` prop is usually a new function at each
 * render. Without it, every keystroke in a form would redraw every control.
 */
export function memoControl(Control, handler = "onPress") {
  const Memoised = memo(Control);
  return function SteadyControl(props) {
    const steady = useLatestCallback((...given) => props[handler]?.(...given));
    return <Memoised {...props} {...{ [handler]: steady }} />;
  };
}
