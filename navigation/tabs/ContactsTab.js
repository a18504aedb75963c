import { Stack } from "../Stack";

const screens = {
  Contacts: () => require("../../screens/Contacts").Contacts,
  KindList: () => require("../../screens/KindList").KindList,
};

export const ContactsTab = () => <Stack screens={screens} />;
