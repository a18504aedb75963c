import { Chip } from "./Chip";
import { Field } from "./Field";
import { Wrap } from "./Wrap";

/** One of `options`, an object of labels by value. */
export function Choices({ label, options, value, onChange, minWidth }) {
  return (
    <Wrap role="radiogroup" collapsable={false} aria-label={label}>
      {Object.entries(options).map(([option, optionLabel]) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          isSelected={option === value}
          label={optionLabel}
          style={{ flexGrow: 1, ...(minWidth && { minWidth }) }}
          onPress={() => onChange(option)}
        />
      ))}
    </Wrap>
  );
}

export function ChoiceField({ icon, ...choices }) {
  return (
    <Field icon={icon} label={choices.label}>
      <Choices {...choices} />
    </Field>
  );
}
