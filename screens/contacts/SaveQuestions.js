import { isMatch } from "../../helpers/log/outcomes";
import {
  changeFor,
  openQuestions,
  withChange,
} from "../../helpers/log/saveQuestions";

/** Save's questions, one at a time. It returns the answers, by field. */
export function* saveQuestions(draft, given = {}) {
  const [open] = Object.entries(
    openQuestions(withChange(draft, changeFor(draft, given))),
  );
  if (!open || isMatch(given)) return given;
  const [field, labels] = open;
  const answers = Object.entries(labels).map(([id, label]) => ({ id, label }));
  const answer = yield { scope: `editor.asks.${field}`, answers };
  return yield* saveQuestions(draft, { ...given, [field]: answer });
}
