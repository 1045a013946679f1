export const birthdays = (records) => ({
  birthdays: records.birthdays.map((birthday) => ({ ...birthday, occasion: 'birthday' })),
});

export const todos = (records) => ({
  todos: records.todos.map((todo) => ({ ...todo, repeat: null, nextId: null })),
});

export const photos = (records) => ({
  photos: records.photos.map((photo) => ({ ...photo, source: 'camera' })),
  // Without the time at which the camera opened, its shot cannot be told from an older one.
  preferences: records.preferences.filter(({ name }) => name !== 'pendingPhotoDate'),
});
