import { IconLine } from "../../components/IconLine";

/** What a kind of office is, how to find it and when it answers. */
export function KindGuide({ kind }) {
  return (
    <>
      <IconLine icon={kind.icon}>{kind.about}</IconLine>
      <IconLine icon="search" selectable>
        {`Search for ${kind.searchFor}.`}
      </IconLine>
      <IconLine icon="schedule">{kind.hours}</IconLine>
    </>
  );
}
