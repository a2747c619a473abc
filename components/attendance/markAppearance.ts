import type { AttendanceMark } from '@/api/generated/api.schemas';
import type { BadgeTone } from '@/components/ui/Badge';
import type { ColorToken, Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface MarkAppearance {
  icon: IconName;
  tone: Tone;
  badgeTone: BadgeTone;
  containerFill: ColorToken;
  solidFill: ColorToken;
  onSolidTone: Tone;
}

export const MARKS: readonly AttendanceMark[] = ['present', 'absent', 'excused'];

export const MARK_APPEARANCES: Record<AttendanceMark, MarkAppearance> = {
  present: {
    icon: 'check-bold',
    tone: 'success',
    badgeTone: 'success',
    containerFill: 'successContainer',
    solidFill: 'successSolid',
    onSolidTone: 'onPrimary',
  },
  absent: {
    icon: 'close-thick',
    tone: 'error',
    badgeTone: 'error',
    containerFill: 'errorContainer',
    solidFill: 'errorSolid',
    onSolidTone: 'onPrimary',
  },
  excused: {
    icon: 'calendar-remove-outline',
    tone: 'default',
    badgeTone: 'neutral',
    containerFill: 'neutralContainer',
    solidFill: 'inverseSurface',
    onSolidTone: 'inverse',
  },
};
