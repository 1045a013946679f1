// The date was the key, and so is in the UID of every export made so far.
export const holidays = ({ companyHolidays }) => ({
  companyHolidays: companyHolidays.map((day) => ({ id: day.date, ...day, yearly: null })),
});
