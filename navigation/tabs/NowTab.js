import { Stack } from "../Stack";

const screens = {
  Now: () => require("../../screens/Now").Now,
  KindList: () => require("../../screens/KindList").KindList,
  FoundChecklist: () =>
    require("../../screens/tools/FoundChecklist").FoundChecklist,
};

export const NowTab = () => <Stack screens={screens} />;
