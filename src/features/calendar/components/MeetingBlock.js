import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, Row, Sheet, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { getMeetingIcon, getMeetingTone } from '../lib/appearance';
import { getOccurrenceKey } from '../lib/dayEvents';
import { convertMinutesToPoints } from '../lib/gridLayout';

const LINE_HEIGHT = 16;
const MAX_FONT_SCALE = 1.15;
const FRAME_PADDING = 1;
const PADDING_TOP = 5;

/** Returns how many lines fit in `block` at the largest font size. */
function countLines({ from, to }) {
  const textHeight = convertMinutesToPoints(to - from) - PADDING_TOP - 2 * FRAME_PADDING;
  return Math.floor(textHeight / (LINE_HEIGHT * MAX_FONT_SCALE));
}

const splitWords = (text) => text.split(/\s+/);

function BlockText({ tone, ...textProps }) {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ color: tone.text, lineHeight: LINE_HEIGHT }}
      {...textProps}
    />
  );
}

/** Wrapping would break most words in the middle in a column of the week view, so each line is cut. */
function ClippedLines({ lines, lineCount, tone }) {
  return lines.slice(0, lineCount).map((line, index) => (
    <BlockText key={index} variant="pill" ellipsizeMode="clip" tone={tone}>
      {line}
    </BlockText>
  ));
}

function BlockFrame({ block: { from, to, lane, laneCount }, tone, isNarrow, children, ...touchableProps }) {
  const frame = {
    top: convertMinutesToPoints(from),
    height: convertMinutesToPoints(to - from),
    left: `${(lane * 100) / laneCount}%`,
    width: `${100 / laneCount}%`,
  };
  const colors = { backgroundColor: tone.fill, borderLeftColor: tone.text };
  return (
    <Touchable style={[styles.frame, frame]} {...touchableProps}>
      <View style={[styles.block, isNarrow && styles.narrowBlock, colors]}>{children}</View>
    </Touchable>
  );
}

function SingleMeetingBlock({ block, isNarrow }) {
  const [meeting] = block.meetings;
  const { formatMeetingSummary } = useCalendarFormat();
  const { openMeeting } = useOpenEvent();
  const tone = useTheme().tones[getMeetingTone(meeting)];
  const summary = formatMeetingSummary(meeting);
  const lineCount = countLines(block);

  return (
    <BlockFrame
      block={block}
      tone={tone}
      isNarrow={isNarrow}
      aria-label={`${meeting.title}, ${summary}`}
      onPress={() => openMeeting(meeting)}
    >
      {isNarrow ? (
        <ClippedLines lines={splitWords(meeting.title)} lineCount={lineCount} tone={tone} />
      ) : (
        <>
          <BlockText variant="label" numberOfLines={lineCount - 1} tone={tone}>
            {meeting.title}
          </BlockText>
          <BlockText variant="meta" tone={tone}>
            {summary}
          </BlockText>
        </>
      )}
    </BlockFrame>
  );
}

function SharedBlock({ block, isNarrow }) {
  const { meetings } = block;
  const { t } = useTranslation('calendar');
  const { formatLongDate, formatMeetingSummary } = useCalendarFormat();
  const { openMeeting } = useOpenEvent();
  const tone = useTheme().tones.grey;
  const [isListOpen, setIsListOpen] = useState(false);
  const countText = t('counts.meetings', { count: meetings.length });
  const titles = meetings.map(({ title }) => title);

  function selectMeeting(meeting) {
    setIsListOpen(false);
    openMeeting(meeting);
  }

  return (
    <>
      <BlockFrame
        block={block}
        tone={tone}
        isNarrow={isNarrow}
        aria-label={`${countText}: ${titles.join(', ')}`}
        onPress={() => setIsListOpen(true)}
      >
        <Row gap={3}>
          <Layers size={13} color={tone.text} />
          <BlockText variant="label" tone={tone}>
            {isNarrow ? meetings.length : countText}
          </BlockText>
        </Row>
        <ClippedLines
          lines={isNarrow ? titles.map((title) => splitWords(title)[0]) : titles}
          lineCount={countLines(block) - 1}
          tone={tone}
        />
      </BlockFrame>
      {isListOpen && (
        <Sheet
          title={countText}
          subtitle={formatLongDate(meetings[0].start)}
          onClose={() => setIsListOpen(false)}
        >
          <View>
            {meetings.map((meeting) => (
              <ListRow
                key={getOccurrenceKey(meeting)}
                icon={getMeetingIcon(meeting)}
                tone={getMeetingTone(meeting)}
                title={meeting.title}
                subtitle={formatMeetingSummary(meeting)}
                onPress={() => selectMeeting(meeting)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** `block` is an item of `layoutMeetings`. `isNarrow` is for a column of the week view. */
export function MeetingBlock({ block, isNarrow }) {
  const Block = block.meetings.length > 1 ? SharedBlock : SingleMeetingBlock;
  return <Block block={block} isNarrow={isNarrow} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingVertical: FRAME_PADDING, paddingRight: 2 },
  block: {
    flex: 1,
    paddingTop: PADDING_TOP,
    paddingHorizontal: 8,
    borderLeftWidth: 4,
    borderRadius: 10,
    overflow: 'hidden',
  },
  narrowBlock: { paddingLeft: 2, paddingRight: 0, borderLeftWidth: 2, borderRadius: 5 },
});
