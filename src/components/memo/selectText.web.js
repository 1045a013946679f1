// A browser does not scroll to a selection. The height of the text before it tells where it is.
export function selectText(field, start, end) {
  const { value, clientHeight } = field;
  field.value = value.slice(0, start + 1);
  const { scrollHeight } = field;
  field.value = value;

  field.setSelectionRange(start, end);
  field.focus({ preventScroll: true });
  field.scrollTop = scrollHeight > clientHeight ? scrollHeight - clientHeight / 2 : 0;
}
