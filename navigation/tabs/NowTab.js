import { Stack } from "../Stack";

const screens = {
  Now: () => require("../../screens/Now").Now,
  OfficeKind: () => require("../../screens/OfficeKind").OfficeKind,
};

export const NowTab = () => <Stack screens={screens} />;
