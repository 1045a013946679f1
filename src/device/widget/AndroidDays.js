import { PixelRatio } from 'react-native';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

const DAY_HEIGHT = 48;
const ONE_LINE = { maxLines: 1, truncate: 'END' };

// The first day is the banner, where all text is light.
function Day({ day, palette, isBanner }) {
  const banner = { from: palette.summary, to: palette.summaryGlow, orientation: 'TL_BR' };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: day.link }}
      accessibilityLabel={[day.heading, ...day.names.map(({ text }) => text)].join(', ')}
      style={{
        flex: 1,
        width: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 16,
        ...(isBanner && { backgroundGradient: banner }),
      }}
    >
      <TextWidget
        {...ONE_LINE}
        text={day.heading}
        style={{ fontSize: 12, color: palette[isBanner ? 'onSummaryAccent' : day.colour] }}
      />
      <FlexWidget style={{ flexDirection: 'row', flexGap: 10 }}>
        {day.names.map(({ text, colour }, at) => (
          <TextWidget
            key={at}
            {...ONE_LINE}
            text={text}
            style={{
              fontSize: 15,
              fontWeight: '700',
              color: palette[isBanner ? 'onSummary' : colour],
            }}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export function AndroidDays({ days, palette, height }) {
  const fitting = Math.floor(height / (DAY_HEIGHT * PixelRatio.getFontScale()));
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: 24,
        overflow: 'hidden',
        backgroundColor: palette.card,
        flexGap: 1,
        flexGapColor: palette.line,
      }}
    >
      {days.slice(0, Math.max(2, fitting)).map((day, at) => (
        <Day key={day.link} day={day} palette={palette} isBanner={at === 0} />
      ))}
    </FlexWidget>
  );
}
