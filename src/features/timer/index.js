import { LongTimerPrompt } from './components/LongTimerPrompt';
import { TimerStrip } from './components/TimerStrip';

export { ElapsedTime } from './components/ElapsedTime';
export { TimerButton } from './components/TimerButton';
export { useLiveNow } from './hooks/useLiveNow';
export { useRunningTimer } from './hooks/useRunningTimer';
export { useTaskTimer } from './hooks/useTaskTimer';

export const timerFeature = { slots: { screenBottom: TimerStrip, workspaceOverlay: LongTimerPrompt } };
