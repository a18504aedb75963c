import { useState } from "react";
import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { Wrap } from "../../components/Wrap";
import { NEW } from "../../helpers/log/entries";
import { officeWarningIfSaved } from "../../helpers/log/ifSaved";
import {
  officeDetail,
  officeTitle,
  partyWord,
} from "../../helpers/log/logWording";
import { chipChange, officesOffered } from "../../helpers/log/whichOffice";
import { joinLines } from "../../helpers/wording/format";

const FIRST_SHOWN = 3;

/** The kind's offices and "New office", with a tick on the `office` that Save takes. */
export function OfficeChips({ form, editing, office }) {
  const [isWhole, setWhole] = useState(false);
  const offices = officesOffered(editing);
  if (offices.length === 0) return null;
  const shown = offices.filter(
    ({ id }, index) =>
      isWhole ||
      index < FIRST_SHOWN ||
      id === office?.id ||
      id === editing.baseline.officeId,
  );
  const hasNamesake = (one) =>
    offices.some(
      (other) => other !== one && officeTitle(other) === officeTitle(one),
    );
  const labelOf = (one) =>
    joinLines([
      officeTitle(one),
      hasNamesake(one) && officeDetail(one, editing.today),
    ]);
  const chip = (id, label) => (
    <Button
      key={id}
      label={label}
      look={id === office?.id ? "chosen" : "chip"}
      // A browser reads the first of these, and a phone the second.
      aria-pressed={id === office?.id}
      accessibilityState={{ selected: id === office?.id }}
      onPress={() =>
        form.change((values) => chipChange({ ...editing, values }, id))
      }
    />
  );
  const warning = office && officeWarningIfSaved(editing, office);
  return (
    <>
      <Wrap>
        {shown.map((one) => chip(one.id, labelOf(one)))}
        {offices.length > shown.length && (
          <Button
            look="chip"
            label={partyWord(editing, "more")}
            onPress={() => setWhole(true)}
          />
        )}
        {chip(NEW, partyWord(editing, "new"))}
      </Wrap>
      {warning && <Note tone="hint" text={warning} />}
    </>
  );
}
