// The check of a sighting's "Seen at".
import { refusal, yesterdayOffers } from "../forms/checks";
import { dayOf } from "../timeline/days";
import { MINUTE_MS } from "../timeline/stages";

// The pickers have no seconds.
const minuteOf = (instant) => Math.floor(Date.parse(instant) / MINUTE_MS);

/** `callDay` is the day on which the owner heard of it. */
export function checkSeenAt(seenAt, times) {
  const { now, missingAt, callDay } = times;
  if (!seenAt) return refusal("pet.noTime");
  if (Date.parse(seenAt) > now) {
    const check = (instant) => checkSeenAt(instant, times);
    return refusal(
      "pet.futureTime",
      yesterdayOffers("seenAt", seenAt, now, check),
    );
  }
  if (minuteOf(seenAt) < minuteOf(missingAt))
    return refusal("sighting.beforeLoss");
  return callDay && dayOf(seenAt) > callDay
    ? refusal("sighting.afterCall")
    : { value: seenAt };
}
