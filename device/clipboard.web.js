/** Not expo-clipboard, which in a browser reports a refusal as success. */
export const copyText = (text) =>
  navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
