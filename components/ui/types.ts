import type { IconName } from '@/constants/icons';

export type OptionValue = string | number;

/** One entry of a chip group or an option sheet. */
export interface SelectOption<TValue extends OptionValue = OptionValue> {
  value: TValue;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface LabeledAction {
  label: string;
  onPress: () => void;
}
