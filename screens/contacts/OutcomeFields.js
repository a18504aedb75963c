import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/ChoiceField";
import { DateField } from "../../components/DateField";
import { IconLine } from "../../components/IconLine";
import { CALL_OUTCOMES, NOT_CALLED } from "../../helpers/callLog";
import { defaultNextDay } from "../../helpers/contactForm";
import { labelsOf, t } from "../../helpers/language";
import { isClosedDay } from "../../helpers/officeHours";

function NextDayField({ form, context }) {
  const { nextDay, outcome } = form.values;
  const isMatch = outcome === "match";
  const day = nextDay ?? defaultNextDay(form.values, form.saved, context);
  const isClosed = Boolean(day) && isClosedDay(day, context.inJapan);
  return (
    <DateField
      mode="date"
      icon={isMatch ? "directions-walk" : "phone-callback"}
      label={t(isMatch ? "editor.fields.goBy" : "editor.fields.callAgainOn")}
      startAt={context.today}
      {...form.field("nextDay")}
      value={day}
      footer={
        <>
          {isClosed && (
            <IconLine icon="info" ink="tertiary">
              {t("editor.usuallyClosed")}
            </IconLine>
          )}
          {nextDay !== null && !isMatch && (
            <Button
              look="plain"
              label={t("editor.usualDay")}
              onPress={() => form.change({ nextDay: null })}
            />
          )}
        </>
      }
    />
  );
}

/** How the call ended, and the date that follows from it. */
export function OutcomeFields({ form, context, mayPlan }) {
  const { outcome } = form.values;
  const isPlan = outcome === NOT_CALLED;
  const outcomes = [
    ...CALL_OUTCOMES,
    ...(mayPlan || isPlan ? [NOT_CALLED] : []),
  ];
  // A date set for a visit, or for a plan's first call, means nothing after it.
  const wasPlanned = isPlan && form.saved.outcome === NOT_CALLED;
  function choose(chosen) {
    if (chosen === outcome) return;
    const dropsDate = wasPlanned || [outcome, chosen].includes("match");
    form.change({ outcome: chosen, ...(dropsDate && { nextDay: null }) });
  }
  return (
    <>
      <ChoiceField
        icon="phone-in-talk"
        label={t("editor.fields.outcome")}
        options={labelsOf("outcome", outcomes)}
        {...form.field("outcome")}
        onChange={choose}
      />
      {outcome !== "finished" && <NextDayField {...{ form, context }} />}
    </>
  );
}
