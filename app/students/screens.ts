import { ProgressNoteEditorScreen } from './ProgressNoteEditorScreen';
import { RosterScreen } from './RosterScreen';
import { StudentScreen } from './StudentScreen';

export type StudentParamList = {
  Roster: { clubId: string; groupId?: string };
  Student: { membershipId: string };
  ProgressNoteEditor: {
    membershipId: string;
    participantName: string;
    note?: { id: string; text: string };
  };
};

export const STUDENT_SCREENS = {
  Roster: RosterScreen,
  Student: StudentScreen,
  ProgressNoteEditor: ProgressNoteEditorScreen,
};
