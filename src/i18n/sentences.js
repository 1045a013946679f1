export const joinDetails = (parts, t) => parts.filter(Boolean).join(t('common.dot'));

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);
