import { CityPickerScreen } from './CityPickerScreen';

export type DiscoverParamList = {
  CityPicker: undefined;
};

export const DISCOVER_SCREENS = {
  CityPicker: CityPickerScreen,
};
