/**
 * Puts each question that the generator `questions` yields to `ask`, and hands
 * back the answer. Resolves to what the generator returns, or to null as soon as
 * a question is cancelled by a null answer.
 *
 * A question is `{ scope, values, answers }`: where its wording is, the values
 * for that, and any list of `{ id, label, detail }` to choose from. One
 * that takes a date also has a `day`.
 */
export async function askInTurn(questions, ask) {
  let step = questions.next();
  while (!step.done) {
    const answer = await ask(step.value);
    if (answer === null) return null;
    step = questions.next(answer);
  }
  return step.value;
}

export function* only(question) {
  return yield question;
}
