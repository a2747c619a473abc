export type ProfileParamList = {
  ChildEditor: { participantId?: string };
};

// STUB
export const PROFILE_SCREENS = {};
