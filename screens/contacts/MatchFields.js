import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/ChoiceField";
import { Note } from "../../components/Note";
import { TextField } from "../../components/TextField";
import { findCard } from "../../helpers/log/cards";
import { cardSummary } from "../../helpers/log/cardWording";
import { findById, isAnyoneElse, NEW } from "../../helpers/log/entries";
import { CARD_FIELDS } from "../../helpers/log/entryFields";
import { isMatch } from "../../helpers/log/outcomes";
import { animalAnswer, cardsOffered } from "../../helpers/log/whichAnimal";
import { joinLines } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { labelledField } from "./labelledField";
import { OptionalDayField } from "./OptionalDayField";
import { cardRoute } from "./useContactForm";

export function DescriptionField({ form, officeType }) {
  return (
    <TextField
      icon="pets"
      placeholder={t(
        isAnyoneElse({ officeType })
          ? "editor.sightingHint"
          : "editor.descriptionHint",
      )}
      rule={CARD_FIELDS.description}
      lines={2}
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

/** Says when the card no longer has this call's date, and leads there. */
function ReplacedDate({ editor }) {
  const { log, baseline, today } = editor.editing;
  const card = findCard(log, baseline.animalId);
  const deciding = card?.callsThere.find(
    ({ id, goBy }) => goBy || id === baseline.id,
  );
  if (!card || deciding?.id === baseline.id) return null;
  const key = baseline.goBy ? "match.dateReplaced" : "match.laterDecides";
  return (
    <>
      <Note tone="warning" text={t(key, { card: cardSummary(card, today) })} />
      <Button
        look="outlined"
        label={t("match.openCard")}
        onPress={() => editor.goOnTo(() => cardRoute(card.id))}
      />
    </>
  );
}

/** Puts right an earlier answer to "Which animal?". */
function AnimalField({ editor: { form, editing }, office }) {
  const { baseline, today } = editing;
  const cards = cardsOffered(editing, { ...baseline, officeId: office?.id });
  if (cards.length === 0) return null;
  // If no other call is about its animal, "Another animal" is what is saved already.
  const anotherId = findById(cards, baseline.animalId)
    ? NEW
    : baseline.animalId;
  const options = cards
    .map((card) => animalAnswer(card, today))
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
  const { officeType, baseline, isFound } = editing;
  return (
    <>
      {!isFound && (
        <GoByField {...{ form, officeType }}>
          <ReplacedDate editor={editor} />
        </GoByField>
      )}
      <DescriptionField {...{ form, officeType }} />
      {isMatch(baseline) && !isAnyoneElse(editing) && (
        <AnimalField {...{ editor, office }} />
      )}
    </>
  );
}
