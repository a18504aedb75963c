import { IconLine } from "../../components/IconLine";
import officeKinds from "../../content/offices.json";
import { t } from "../../helpers/wording/translate";

/** What a kind of office is, how to find it and when it answers. */
export function KindGuide({ officeType }) {
  const line = (name) => t(`kinds.${officeType}.${name}`);
  return (
    <>
      <IconLine icon={officeKinds[officeType].icon}>{line("about")}</IconLine>
      <IconLine icon="search" selectable>
        {line("search")}
      </IconLine>
      <IconLine icon="schedule">{line("hours")}</IconLine>
    </>
  );
}
