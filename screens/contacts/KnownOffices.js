import { useState } from "react";
import { useStore } from "react-redux";
import { Chip } from "../../components/Chip";
import { Wrap } from "../../components/Wrap";
import { carriedOver } from "../../helpers/contactForm";
import { isIdentified, officeTitle } from "../../helpers/offices";
import { selectKind } from "../../redux/contacts";

const FIRST_SHOWN = 4;

/** Offices rung before, each filling in a new call with one tap. */
export function KnownOffices({ officeType, form }) {
  const store = useStore();
  const [offices] = useState(() =>
    selectKind(store.getState(), officeType).offices.filter(isIdentified),
  );
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const { officeName, phone, referenceNo } = form.values;
  if (offices.length === 0) return null;

  function pick(office) {
    // A reference that the owner typed is kept; another office's is replaced.
    const isTyped =
      referenceNo && !offices.some((each) => each.referenceNo === referenceNo);
    form.change({ ...carriedOver(office), ...(isTyped && { referenceNo }) });
  }

  return (
    <Wrap>
      {offices.slice(0, limit).map((office) => (
        <Chip
          key={office.key}
          label={officeTitle(office)}
          accessibilityHint="Fills in this office"
          isSelected={office.name === officeName && office.phone === phone}
          onPress={() => pick(office)}
        />
      ))}
      {offices.length > limit && (
        <Chip label="More offices" onPress={() => setLimit(limit * 4)} />
      )}
    </Wrap>
  );
}
