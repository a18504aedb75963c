export function countOf(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Joins the parts that are present. */
export function joinParts(parts, separator = ", ") {
  return parts.filter(Boolean).join(separator);
}

export function capitalise(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "35 min", "2 h 30 min", "3 days 4 h". */
export function formatDuration(totalMinutes) {
  const minutes = totalMinutes % 60;
  const hours = Math.floor(totalMinutes / 60) % 24;
  const days = Math.floor(totalMinutes / (60 * 24));
  if (days)
    return joinParts([countOf(days, "day"), hours && `${hours} h`], " ");
  if (hours) return joinParts([`${hours} h`, minutes && `${minutes} min`], " ");
  return `${minutes} min`;
}

export function formatDaysAgo(days) {
  return days <= 0 ? "today" : `${countOf(days, "day")} ago`;
}

export function formatDueCount(count) {
  return count > 0 ? `${count} to call again` : "";
}

export function formatContacted(kindCount) {
  return `Contacted: ${kindCount}/4 offices`;
}
