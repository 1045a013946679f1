export const isSame = (left, right) =>
  left === right || JSON.stringify(left) === JSON.stringify(right);

const hasFields = (value) => value?.constructor === Object;

// `latest` with the changes that led from `opened` to `edited`. Where both changed, the edit wins.
export function withEdits(latest, opened, edited) {
  if (isSame(opened, edited)) return latest;
  if (![latest, opened, edited].every(hasFields)) return edited;
  return Object.fromEntries(
    Object.keys(edited).map((field) => [
      field,
      field in latest ? withEdits(latest[field], opened[field], edited[field]) : edited[field],
    ]),
  );
}
