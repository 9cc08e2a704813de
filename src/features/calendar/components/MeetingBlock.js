import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { getMeetingTone } from '../lib/appearance';
import { convertMinutesToPoints } from '../lib/gridLayout';

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 4;
const MAX_FONT_SCALE = 1.2;
// Brings the shortest block up to a full touch target.
const HIT_SLOP = { top: 6, bottom: 6 };

/** `block` is an item of `layoutMeetings`. A narrow one, in the week view, shows only its title. */
export function MeetingBlock({ block: { meeting, from, to, lane, laneCount }, isNarrow }) {
  const { formatMeetingSummary } = useCalendarFormat();
  const { openMeeting } = useOpenEvent();
  const { fill, text } = useTheme().tones[getMeetingTone(meeting)];
  const height = convertMinutesToPoints(to - from);
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / LINE_HEIGHT);
  const summary = formatMeetingSummary(meeting);
  const frame = {
    top: convertMinutesToPoints(from),
    height,
    left: `${(lane * 100) / laneCount}%`,
    width: `${100 / laneCount}%`,
  };
  const textProps = {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: { color: text, lineHeight: LINE_HEIGHT },
  };
  const hasSummary = !isNarrow && lineCount > 1;

  return (
    <View style={[styles.frame, frame]}>
      <Touchable
        aria-label={`${meeting.title}, ${summary}`}
        hitSlop={HIT_SLOP}
        onPress={() => openMeeting(meeting)}
        style={[
          styles.block,
          isNarrow && styles.narrowBlock,
          { backgroundColor: fill, borderLeftColor: text },
        ]}
      >
        <AppText
          variant={isNarrow ? 'pill' : 'label'}
          numberOfLines={hasSummary ? lineCount - 1 : lineCount}
          ellipsizeMode={isNarrow ? 'clip' : 'tail'}
          {...textProps}
        >
          {meeting.title}
        </AppText>
        {hasSummary && (
          <AppText variant="meta" numberOfLines={1} {...textProps}>
            {summary}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingTop: 1, paddingBottom: 1, paddingRight: 2 },
  block: {
    flex: 1,
    gap: 2,
    paddingTop: 7,
    paddingHorizontal: 8,
    borderLeftWidth: 4,
    borderRadius: 10,
    overflow: 'hidden',
  },
  narrowBlock: { paddingTop: VERTICAL_PADDING, paddingHorizontal: 2, borderLeftWidth: 2, borderRadius: 5 },
});
