import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { AttendanceMark, SheetSession, SheetStudent } from '@/api/generated/api.schemas';
import { StudentIndicators } from '@/components/students/StudentIndicators';
import { Avatar } from '@/components/ui/Avatar';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { getSelectedMark, selectMark, type SheetDraftStore } from '@/context/sheetDraft';
import { useAppTheme } from '@/hooks/useAppTheme';

import { isMarkAllowed } from './allowedMarks';
import { MARKS } from './markAppearance';
import { MarkToggle } from './MarkToggle';

/** In a narrower window, or with larger text, the name needs the avatar's space. */
const MIN_AVATAR_WINDOW_WIDTH = 375;

interface SheetRowProps {
  student: SheetStudent;
  session: SheetSession;
  draftStore: SheetDraftStore;
}

export function SheetRow({ student, session, draftStore }: SheetRowProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const selectedMark = useStore(draftStore, (draft) => getSelectedMark(student, draft));
  const { membershipId, participantName } = student;

  function handleMarkPress(mark: AttendanceMark): void {
    void selectionAsync();
    selectMark(draftStore, student, mark);
  }

  return (
    <Inline gap="xs" style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
      <Touchable
        style={styles.student}
        onPress={() => navigation.navigate('Student', { membershipId })}
      >
        {width / fontScale >= MIN_AVATAR_WINDOW_WIDTH && <Avatar name={participantName} />}
        <Stack fill gap="xxs">
          <Text variant="bodyBold" numberOfLines={3}>
            {participantName}
          </Text>
          <StudentIndicators student={student} currency={session.currency} />
        </Stack>
      </Touchable>
      <Inline role="radiogroup" aria-label={participantName} gap="xxs">
        {MARKS.map((mark) => (
          <MarkToggle
            key={mark}
            mark={mark}
            participantName={participantName}
            selected={mark === selectedMark}
            disabled={!isMarkAllowed(session, mark)}
            onPress={() => handleMarkPress(mark)}
          />
        ))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.sm, borderRadius: RADIUS.control },
  student: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
