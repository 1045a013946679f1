export const rules = (records) => ({
  rules: records.rules.map((rule) => ({ ...rule, note: '', rota: null, shift: null })),
});
