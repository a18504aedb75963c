import { Stack } from "../Stack";

const screens = {
  Now: () => require("../../screens/Now").Now,
  OfficeKind: () => require("../../screens/OfficeKind").OfficeKind,
  FoundChecklist: () =>
    require("../../screens/tools/FoundChecklist").FoundChecklist,
};

export const NowTab = () => <Stack screens={screens} />;
