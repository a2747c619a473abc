// Each actor's relation is to one club and to one child who is its member.
export const OWNER = ['owner'];
export const COACHES = ['coach', 'owner'];
export const GUARDIAN = ['guardian'];
export const GUARDIAN_AND_COACHES = ['guardian', ...COACHES];
export const FORMER_MEMBER_AND_COACHES = ['formerMember', ...COACHES];
export const MEMBERS_AND_COACHES = ['otherFamily', 'guardian', ...COACHES];
export const SIGNED_IN = ['stranger', 'otherClubCoach', 'formerMember', ...MEMBERS_AND_COACHES];
export const EVERYONE = ['anonymous', ...SIGNED_IN];
