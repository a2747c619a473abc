import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttendanceMark } from '@/api/generated/api.schemas';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { MARK_APPEARANCES } from './markAppearance';

interface MarkToggleProps {
  mark: AttendanceMark;
  participantName: string;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function MarkToggle({
  mark,
  participantName,
  selected,
  ...touchableProps
}: MarkToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon, solidFill, onSolidTone } = MARK_APPEARANCES[mark];

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${participantName}: ${t(`attendance.marks.${mark}`)}`}
      style={[styles.toggle, { backgroundColor: colors[selected ? solidFill : 'background'] }]}
      {...touchableProps}
    >
      <Icon name={icon} size={20} tone={selected ? onSolidTone : 'secondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
