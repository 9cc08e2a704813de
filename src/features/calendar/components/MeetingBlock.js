import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { getMeetingTone } from '../lib/appearance';
import { convertMinutesToPoints } from '../lib/gridLayout';

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 4;
// Brings the shortest block up to a full touch target.
const HIT_SLOP = { top: 6, bottom: 6 };

function BlockText({ textColor, ...textProps }) {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={{ color: textColor, lineHeight: LINE_HEIGHT }}
      {...textProps}
    />
  );
}

/** One word a line: wrapping would break most words in the middle at this width. */
function NarrowContent({ title, lineCount, textColor }) {
  const words = title.split(/\s+/).slice(0, lineCount);
  return words.map((word, index) => (
    <BlockText key={index} variant="pill" ellipsizeMode="clip" textColor={textColor}>
      {word}
    </BlockText>
  ));
}

function WideContent({ title, summary, lineCount, textColor }) {
  return (
    <>
      <BlockText variant="label" numberOfLines={Math.max(1, lineCount - 1)} textColor={textColor}>
        {title}
      </BlockText>
      {lineCount > 1 && (
        <BlockText variant="meta" textColor={textColor}>
          {summary}
        </BlockText>
      )}
    </>
  );
}

/** `block` is an item of `layoutMeetings`. `isNarrow` is for a column of the week view. */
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
  const Content = isNarrow ? NarrowContent : WideContent;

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
        <Content title={meeting.title} summary={summary} lineCount={lineCount} textColor={text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingVertical: 1, paddingRight: 2 },
  block: {
    flex: 1,
    gap: 2,
    paddingTop: 7,
    paddingHorizontal: 8,
    borderLeftWidth: 4,
    borderRadius: 10,
    overflow: 'hidden',
  },
  narrowBlock: {
    gap: 0,
    paddingTop: VERTICAL_PADDING,
    paddingLeft: 2,
    paddingRight: 0,
    borderLeftWidth: 2,
    borderRadius: 5,
  },
});
