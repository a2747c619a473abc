import type { GroupType } from '@/api/generated/api.schemas';
import type { InitialGroupValues } from '@/components/groups/groupFormSchema';

import { ClubEditorScreen } from './ClubEditorScreen';
import { ClubScreen } from './ClubScreen';
import { ClubSectionEditorScreen } from './ClubSectionEditorScreen';
import { GroupEditorScreen } from './GroupEditorScreen';
import { GroupsScreen } from './GroupsScreen';
import { MyClubsScreen } from './MyClubsScreen';
import { PassTypeEditorScreen } from './PassTypeEditorScreen';

export type ClubParamList = {
  Club: { clubId: string };
  MyClubs: undefined;
  ClubEditor: { clubId?: string };
  ClubSectionEditor: { clubId: string; section: 'details' | 'contacts' | 'rules' | 'payment' };
  Groups: { clubId: string };
  GroupEditor: {
    clubId: string;
    groupId?: string;
    groupType?: GroupType;
    initialValues?: InitialGroupValues;
  };
  PassTypeEditor: { clubId: string; groupId: string; passTypeId?: string };
};

export const CLUB_SCREENS = {
  Club: ClubScreen,
  MyClubs: MyClubsScreen,
  ClubEditor: ClubEditorScreen,
  ClubSectionEditor: ClubSectionEditorScreen,
  Groups: GroupsScreen,
  GroupEditor: GroupEditorScreen,
  PassTypeEditor: PassTypeEditorScreen,
};
