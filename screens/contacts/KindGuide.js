import { Note } from "../../components/Note";
import officeKinds from "../../content/offices.json";
import { t } from "../../helpers/wording/translate";

/** What a kind of office is, how to find it and when it answers. */
export function KindGuide({ officeType }) {
  const line = (name) => t(`kinds.${officeType}.${name}`);
  return (
    <>
      <Note icon={officeKinds[officeType].icon} text={line("about")} />
      <Note icon="search" selectable text={line("search")} />
      <Note icon="schedule" text={line("hours")} />
    </>
  );
}
