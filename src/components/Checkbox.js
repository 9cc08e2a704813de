import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { Touchable } from './Touchable';

/** The drawing alone, for a row that is itself the control. */
export function CheckMark({ isChecked, isRound = false }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.mark, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Check size={13} strokeWidth={3} color={tones.green.text} />}
    </View>
  );
}

export function Checkbox({ label, isChecked, isRound, onChange, ...touchableProps }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={useStyles().target}
      {...touchableProps}
    >
      <CheckMark isChecked={isChecked} isRound={isRound} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: 6,
  },
  round: { borderRadius: 11 },
  checked: { borderColor: tones.green.text, backgroundColor: tones.green.fill },
}));
