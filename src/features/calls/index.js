import { CallButtons } from './components/CallButtons';
import { CallHost } from './components/CallHost';
import { CallLine, CallLinePreview } from './components/CallLine';
import { CallStrip } from './components/CallStrip';
import { OngoingCallBanner } from './components/OngoingCallBanner';

export const callsFeature = {
  slots: {
    workspaceOverlay: CallHost,
    screenTop: CallStrip,
    conversationActions: CallButtons,
    conversationTop: OngoingCallBanner,
    callMessage: CallLine,
    callMessagePreview: CallLinePreview,
  },
};
