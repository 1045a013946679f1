// A phone's field scrolls to its selection as it takes the focus.
export function selectText(field, start, end) {
  field.setSelection(start, end);
  field.focus();
}
