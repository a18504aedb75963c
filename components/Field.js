import { use, useEffect, useRef } from "react";
import { View } from "react-native";
import { RADIUS, TARGET, TYPE } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Button } from "./Button";
import { Note, Problem } from "./Note";
import { RevealContext } from "./Page";

/**
 * A control under its icon and label. An `error` is `{ message, offers }`, and
 * `onOffer` takes an offer up. The page scrolls here for each new `scrollRequest`.
 */
export function Field({
  icon,
  label,
  error,
  scrollRequest,
  onOffer,
  footer,
  children,
}) {
  const styles = useFieldStyles();
  const reveal = use(RevealContext);
  const view = useRef(null);

  useEffect(() => {
    if (scrollRequest) reveal(view.current);
  }, [scrollRequest, reveal]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {/* The control carries the label for screen readers. */}
      <Note aria-hidden icon={icon} tone="body" text={label} />
      {children}
      {error && <Problem message={error.message} />}
      {error?.offers?.map((offer) => (
        <Button
          key={offer.label}
          label={offer.label}
          onPress={() => onOffer(offer.change)}
        />
      ))}
      {footer}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: 8, paddingTop: 4 },
  box: {
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: { fontSize: TYPE.body.fontSize, color: colors.onSurface },
  invalid: { borderColor: colors.error },
}));
