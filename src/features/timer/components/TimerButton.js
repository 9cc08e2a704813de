import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { useTaskTimer } from '../hooks/useTaskTimer';

function getButtonColors({ colors, tones }, variant, isRunning) {
  if (variant === 'hero') {
    return { fill: colors.onFill, text: colors.brandFill };
  }
  if (variant === 'strip') {
    return { fill: colors.brand, text: colors.onFill };
  }
  return isRunning ? { fill: colors.brandFill, text: colors.onFill } : tones.brand;
}

/** The one-tap timer. `variant` is "card", "hero" or "strip"; the target is at least 44 at any `size`. */
export function TimerButton({ task, size = 40, variant = 'card' }) {
  const { t } = useTranslation('timer');
  const { isRunning, toggleTimer } = useTaskTimer(task);
  const { fill, text } = getButtonColors(useTheme(), variant, isRunning);
  const Icon = isRunning ? Square : Play;
  const centred = { alignItems: 'center', justifyContent: 'center' };

  return (
    <Touchable
      aria-label={t(isRunning ? 'stopFor' : 'startFor', { title: task.title })}
      onPress={toggleTimer}
      style={[centred, { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE }]}
    >
      <View style={[centred, { width: size, height: size, borderRadius: size / 2, backgroundColor: fill }]}>
        <Icon size={size * 0.4} color={text} fill={text} />
      </View>
    </Touchable>
  );
}
