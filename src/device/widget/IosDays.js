import { Divider, HStack, Link, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

// The directive turns this function into text that the widget runs by itself. It can use nothing
// but the imports above, so no syntax that Babel needs a helper for, such as spreading.
export function IosDays(entry, environment) {
  'widget';
  // The gallery's placeholder has no entry.
  if (!entry.days)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>月めくり</Text>;

  const palette = entry.palettes[environment.colorScheme] || entry.palettes.light;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const fitting = { systemSmall: 2, systemMedium: 3 }[environment.widgetFamily] || 7;
  const filling = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' });
  // A tinted home screen draws every colour alike, so text would vanish on the banner.
  const hasBanner = (environment.widgetRenderingMode || 'fullColor') === 'fullColor';
  const banner = {
    type: 'linearGradient',
    colors: [palette.summary, palette.summaryGlow],
    startPoint: { x: 0.2, y: 0 },
    endPoint: { x: 1, y: 1 },
  };

  function rowOf(day, at) {
    const isBanner = hasBanner && at === 0;
    const ink = (onBanner, colour) => foregroundStyle(palette[isBanner ? onBanner : colour]);
    // The small size wraps them as one text, as a widget drops a Text inside another.
    const names =
      isSmall && day.names.length > 1
        ? [{ text: day.names.map((name) => name.text).join(' · '), colour: 'ink' }]
        : day.names;
    return [
      at > 0 ? <Divider key="line" /> : [],
      <Link key={day.link} destination={day.link}>
        <VStack
          alignment="leading"
          spacing={2}
          modifiers={[
            padding({ horizontal: 14 }),
            filling,
            background(isBanner ? banner : 'clear'),
          ]}
        >
          <Text modifiers={[font({ size: 12 }), ink('onSummaryAccent', day.colour), lineLimit(1)]}>
            {day.heading}
          </Text>
          <HStack spacing={10}>
            {names.map((name, place) => (
              <Text
                key={place}
                modifiers={[
                  font({ size: 15, weight: 'bold' }),
                  ink('onSummary', name.colour),
                  lineLimit(isSmall ? 2 : 1),
                ]}
              >
                {name.text}
              </Text>
            ))}
          </HStack>
        </VStack>
      </Link>,
    ];
  }

  return (
    <VStack
      spacing={0}
      modifiers={[containerBackground(palette.card, 'widget'), widgetURL(entry.days[0].link)]}
    >
      {entry.days.slice(0, fitting).map(rowOf)}
    </VStack>
  );
}
