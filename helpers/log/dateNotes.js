// A date that a call can no longer hold joins its notes, so that it is not lost.
import { formatDay, joinLines } from "../wording/format";
import { LANGUAGES, t, wordsIn } from "../wording/translate";

const KINDS = ["replaced", "mentioned"];

export const withDateNote = (notes, kind, day) =>
  joinLines([
    notes,
    day && t(`match.dateNotes.${kind}`, { day: formatDay(day) }),
  ]);

// The phone's language may have changed since the note was made.
const isDateNote = (line) =>
  LANGUAGES.some((language) =>
    KINDS.some((kind) =>
      line.startsWith(
        wordsIn(language)(`match.dateNotes.${kind}`, { day: "" }),
      ),
    ),
  );

/** What the owner wrote, since only that can describe an animal. */
export const ownersNotes = ({ notes }) =>
  notes && joinLines(notes.split("\n").filter((line) => !isDateNote(line)));
