import { createStore } from 'zustand/vanilla';

// iOS keeps a timeline in a property list, which cannot hold an absent value.
const assertStorable = (timeline) =>
  JSON.stringify(timeline, (key, value) => {
    if (value === null || value === undefined)
      throw new Error(`"${key}" is no property-list value`);
    return value;
  });

// `homeScreen` holds the timeline last shown. `update()` asks for an entry, as Android does.
export function createRecordingWidget() {
  const homeScreen = createStore(() => ({ timeline: [] }));
  const widget = {
    homeScreen,
    async show(timeline) {
      assertStorable(timeline);
      homeScreen.setState({ timeline });
    },
    onUpdate(entryForNow) {
      widget.update = entryForNow;
    },
  };
  return widget;
}
