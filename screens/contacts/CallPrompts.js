import { memo } from "react";
import { Fold } from "../../components/Fold";
import { IconLine } from "../../components/IconLine";
import { Script } from "../tools/Script";

/** What to say and what to ask, on the screen where the answers are typed. */
export const CallPrompts = memo(function Prompts({ kind }) {
  return (
    <>
      <Fold icon="record-voice-over" label="Phone script">
        <Script />
      </Fold>
      <Fold icon="help" label="Ask them">
        {kind.questions.map((question) => (
          <IconLine
            key={question}
            icon="arrow-right"
            kind="body"
            ink="onSurface"
          >
            {question}
          </IconLine>
        ))}
      </Fold>
    </>
  );
});
