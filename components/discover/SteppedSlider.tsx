import Slider from '@react-native-community/slider';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/ui/Stepper';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A stepper with a slider for large changes. A drag calls `onChange` once, at its end. */
export function SteppedSlider(props: ComponentProps<typeof Stepper>): ReactElement {
  const { value, min, max, step = 1, onChange } = props;
  const { colors } = useAppTheme();
  const [draggedValue, setDraggedValue] = useState<number>();

  function commitValue(finalValue: number): void {
    setDraggedValue(undefined);
    onChange(finalValue);
  }

  return (
    <View>
      <Stepper {...props} value={draggedValue ?? value} onChange={commitValue} />
      {/* Screen readers use the stepper. */}
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={setDraggedValue}
          onSlidingComplete={commitValue}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_TARGET },
});
