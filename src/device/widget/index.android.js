import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { AndroidDays } from './AndroidDays.js';

const inBothThemes = ({ days, palettes }, { height }) => ({
  light: <AndroidDays days={days} palette={palettes.light} height={height} />,
  dark: <AndroidDays days={days} palette={palettes.dark} height={height} />,
});

export const createWidget = () => ({
  // Android holds no timeline. It draws one entry, and asks again every half hour at best.
  show: ([entry]) =>
    requestWidgetUpdate({ widgetName: 'Days', renderWidget: (size) => inBothThemes(entry, size) }),

  onUpdate: (entryForNow) =>
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
      renderWidget(inBothThemes(await entryForNow(), widgetInfo)),
    ),
});
