import { ThemeProvider } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import { lightTheme } from "../theme/themes";
import { Text, Words } from "./Text";

const DATE = "1月12日(火)";

test.each([
  [false, 0],
  [true, 2],
])(
  "where selectable is %s, %i dates are free of joiners",
  (selectable, count) => {
    render(
      <ThemeProvider value={lightTheme}>
        <Text selectable={selectable}>{DATE}</Text>
        <Words selectable={selectable} lines={[{ text: DATE }]} />
      </ThemeProvider>,
    );
    expect(screen.getAllByText(/月/)).toHaveLength(2);
    expect(screen.queryAllByText(DATE)).toHaveLength(count);
  },
);
