import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/ChoiceField";
import { Note } from "../../components/Note";
import { TextField } from "../../components/TextField";
import { findCard } from "../../helpers/log/cards";
import { cardSummary } from "../../helpers/log/cardWording";
import { findById, NEW } from "../../helpers/log/entries";
import { CARD_FIELDS } from "../../helpers/log/entryFields";
import { isMatch } from "../../helpers/log/outcomes";
import { animalAnswer, cardsOffered } from "../../helpers/log/whichAnimal";
import { joinLines } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { labelledField } from "./labelledField";
import { OptionalDayField } from "./OptionalDayField";

export function DescriptionField({ form, footer }) {
  return (
    <TextField
      icon="pets"
      placeholder={t("editor.descriptionHint")}
      rule={CARD_FIELDS.description}
      lines={2}
      footer={footer}
      {...labelledField(form, "description")}
    />
  );
}

export function GoByField({ form, ...props }) {
  return (
    <OptionalDayField
      icon="directions-walk"
      {...labelledField(form, "goBy")}
      {...props}
    />
  );
}

/** Saving may have put the call on another card, or on none. */
const cardRouteOf = ({ animalId }) =>
  animalId && { name: "CardEditor", params: { animalId } };

/** Puts right an earlier answer to "Which animal?". */
function AnimalField({ editor: { form, editing }, office }) {
  const { baseline } = editing;
  const cards = cardsOffered(editing, { ...baseline, officeId: office?.id });
  if (cards.length === 0) return null;
  // If no other call is about its animal, "Another animal" is what is saved already.
  const anotherId = findById(cards, baseline.animalId)
    ? NEW
    : baseline.animalId;
  const options = cards
    .map((card) => animalAnswer(card, editing))
    .map(({ id, label, detail }) => [id, joinLines([label, detail])]);
  return (
    <ChoiceField
      icon="pets"
      options={{
        ...Object.fromEntries(options),
        [anotherId]: t("asks.animal.another"),
      }}
      least="100%"
      {...labelledField(form, "animalId")}
    />
  );
}

export function MatchFields({ editor, office }) {
  const { form, editing } = editor;
  const { officeType, baseline, log, today, isFound } = editing;
  const card = !isFound && findCard(log, baseline.animalId);
  // Says so where the card has its value from another call.
  const noteOn = (name, text) =>
    card && baseline[name] !== card[name] && <Note tone="hint" text={text()} />;
  const dateNote = noteOn("goBy", () =>
    t("match.otherDate", { card: cardSummary(card, today) }),
  );
  const descriptionNote = noteOn("description", () =>
    t("match.otherDescription", { description: card.description }),
  );
  return (
    <>
      {!isFound && <GoByField {...{ form, officeType }}>{dateNote}</GoByField>}
      <DescriptionField form={form} footer={descriptionNote} />
      {(dateNote || descriptionNote) && (
        <Button
          look="outlined"
          label={t("match.openCard")}
          onPress={() => editor.goOnTo(cardRouteOf)}
        />
      )}
      {isMatch(baseline) && <AnimalField {...{ editor, office }} />}
    </>
  );
}
