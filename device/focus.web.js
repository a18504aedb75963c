/** In a browser, a screen reader follows the keyboard's focus. */
export function moveFocusTo(element) {
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus();
}
