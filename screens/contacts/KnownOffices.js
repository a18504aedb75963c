import { useState } from "react";
import { Chip } from "../../components/Chip";
import { Wrap } from "../../components/Wrap";
import { pickOffice } from "../../helpers/contactForm";
import { t } from "../../helpers/language";
import { officeTitle } from "../../helpers/logWording";

const FIRST_SHOWN = 4;

/** Offices in the log, each filling in a new call with one tap. */
export function KnownOffices({ form, offices, office: meant }) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  if (offices.length === 0) return null;
  return (
    <Wrap>
      {offices.slice(0, limit).map((office) => (
        <Chip
          key={office.id}
          label={officeTitle(office)}
          accessibilityHint={t("editor.fillsOffice")}
          isSelected={office === meant}
          onPress={() => form.change(pickOffice(office, form.values, offices))}
        />
      ))}
      {offices.length > limit && (
        <Chip
          label={t("editor.moreOffices")}
          onPress={() => setLimit(limit * 4)}
        />
      )}
    </Wrap>
  );
}
