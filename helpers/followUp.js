import officeKinds from "../content/offices.json";
import { noonOf, shiftDay } from "./days";
import { isIdentified } from "./offices";

// By Date.getDay(): Sunday and Saturday.
const DAYS_BACK_TO_FRIDAY = { 0: 2, 6: 1 };

/** The day to ring again after a call, or null if there is no need. */
export function dueDayAfter({ officeType, contactDate, outcome }) {
  if (outcome === "noAnswer") return contactDate;
  const { followUpDays } = officeKinds[officeType];
  if (outcome === "finished" || followUpDays === null) return null;

  const due = shiftDay(contactDate, followUpDays);
  // Offices close at weekends while the holding time may run on.
  const daysBack = DAYS_BACK_TO_FRIDAY[noonOf(due).getDay()] ?? 0;
  return daysBack < followUpDays ? shiftDay(due, -daysBack) : due;
}

/** Adds `dueDay` and `isDue` to one kind's offices, given latest first. */
export function withFollowUp(offices, { today, isFound }) {
  return offices.map((office, index) => {
    const [latestCall] = office.calls;
    // A nameless call may have been to any of the offices rung since.
    const isFollowed = !isFound && (index === 0 || isIdentified(office));
    const dueDay = isFollowed ? dueDayAfter(latestCall) : null;
    const isDue =
      dueDay !== null && (dueDay <= today || latestCall.outcome === "noAnswer");
    return { ...office, dueDay, isDue };
  });
}
