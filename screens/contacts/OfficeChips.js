import { useState } from "react";
import { Button } from "../../components/Button";
import { Wrap } from "../../components/Wrap";
import { NEW } from "../../helpers/log/entries";
import { officeLabel, officeTitle } from "../../helpers/log/logWording";
import { chosenOffice, pickOffice } from "../../helpers/log/placement";
import { officesOffered } from "../../helpers/log/saveQuestions";
import { t } from "../../helpers/wording/translate";

const FIRST_SHOWN = 3;

/** The kind's offices and "New office", with a tick on the one that is chosen. */
export function OfficeChips({ form, draft }) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const offices = officesOffered(draft);
  if (offices.length === 0) return null;
  const chosenId = chosenOffice(draft)?.id;
  const shown = offices.filter(({ id }, i) => i < limit || id === chosenId);
  const hasNamesake = (office) =>
    offices.some((o) => o !== office && officeTitle(o) === officeTitle(office));
  const chip = (id, label) => (
    <Button
      key={id}
      label={label}
      look={id === chosenId ? "chosen" : "chip"}
      // A browser reads the first of these, and a phone the second.
      aria-pressed={id === chosenId}
      accessibilityState={{ selected: id === chosenId }}
      onPress={() => form.change((values) => pickOffice(values, id))}
    />
  );
  return (
    <Wrap>
      {shown.map((office) =>
        chip(
          office.id,
          hasNamesake(office)
            ? officeLabel(office, draft.today)
            : officeTitle(office),
        ),
      )}
      {offices.length > shown.length && (
        <Button
          look="chip"
          label={t("editor.moreOffices")}
          onPress={() => setLimit(limit * 8)}
        />
      )}
      {chip(NEW, t("editor.newOffice"))}
    </Wrap>
  );
}
