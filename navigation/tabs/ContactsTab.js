import { Stack } from "../Stack";

const screens = {
  Contacts: () => require("../../screens/Contacts").Contacts,
  OfficeKind: () => require("../../screens/OfficeKind").OfficeKind,
};

export const ContactsTab = () => <Stack screens={screens} />;
