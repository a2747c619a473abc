import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '@/constants/links';

import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Home',
    screens: { Club: 'clubs/:clubId', Invitation: 'invitations/:code' },
  },
};
