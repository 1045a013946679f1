// A marker is how an item shows in a cell of the month: a short line that starts with its sign.
//
//   icon or mark  Its sign, if it has one: an icon's name, or a character or two. Never cut
//   words         What follows the sign. They are cut to fit
//   shorter       Optional: words to show instead of cutting those
//   brief         Optional: what shows where no words do, if not the sign or the words' start
//   colour        A name in the theme
//   style         'quiet' has no fill, and is for routine. 'tinted' is for plans, 'solid' for
//                 shifts and trips, and 'outlined' for what is still to do. 'corner' is an icon
//                 in the cell's corner, which takes none of the three places
//   leads         Optional: it comes first and is centred, as the day's shift is
//   tintsDay      Optional: the whole cell takes a tint of its colour, as on a day off

// The sign and words of something that has a mark and a name. 夜 beside 夜勤 would say nothing.
export const markedName = (mark, name) =>
  name.includes(mark) ? { words: name, brief: mark } : { mark, words: name };
