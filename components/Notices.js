import notices from "../content/notices.json";
import { IconLine } from "./IconLine";

export function SafetyNotice() {
  return (
    <IconLine icon="warning" ink="primary">
      {notices.safety}
    </IconLine>
  );
}

export function Notices() {
  return (
    <>
      <SafetyNotice />
      <IconLine icon="info">{notices.noGuarantee}</IconLine>
    </>
  );
}

export function AfterFoundNotice() {
  return (
    <IconLine icon="healing" kind="body" ink="onSurface">
      {notices.afterFound}
    </IconLine>
  );
}
