import { Stack } from "../Stack";

const screens = {
  Tools: () => require("../../screens/Tools").Tools,
  Guide: () => require("../../screens/tools/Guide").Guide,
  PhoneScript: () => require("../../screens/tools/PhoneScript").PhoneScript,
  Post: () => require("../../screens/tools/Post").Post,
  Poster: () => require("../../screens/tools/Poster").Poster,
  FoundChecklist: () =>
    require("../../screens/tools/FoundChecklist").FoundChecklist,
};

export const ToolsTab = () => <Stack screens={screens} />;
