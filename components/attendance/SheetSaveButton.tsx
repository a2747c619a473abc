import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AttendanceSheet } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { enqueueMarks } from '@/context/attendanceQueue';
import { useUserId } from '@/context/auth';
import { listChangedMarks, type SheetDraftStore } from '@/context/sheetDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

interface SheetSaveButtonProps {
  sheet: AttendanceSheet;
  draftStore: SheetDraftStore;
}

/** Saves to the device's queue, online too, so that saving never waits for the network. */
export function SheetSaveButton({ sheet, draftStore }: SheetSaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const draft = useStore(draftStore);
  const changedMarks = listChangedMarks(sheet, draft);

  // A preselected excuse is not an edit: it is preselected again on the next visit.
  useDiscardGuard(
    changedMarks.some(({ membershipId }) => draft[membershipId]),
    () => Object.keys(draftStore.getState()).length === 0,
  );

  const saveMarks = useMutation({
    meta: { skipsInvalidation: true },
    mutationFn(signedInUserId: string) {
      const markedAt = new Date().toISOString();
      return enqueueMarks(
        signedInUserId,
        changedMarks.map((mark) => ({ ...mark, markedAt })),
      );
    },
    onSuccess() {
      draftStore.setState({}, true);
      void notificationAsync();
      showSuccessToast(t(isOnline ? 'attendance.sheet.saved' : 'attendance.sheet.savedOffline'));
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: () => showErrorToast(t('attendance.sheet.saveFailed')),
  });

  return (
    <Button
      variant="form"
      label={t('attendance.sheet.save')}
      busy={saveMarks.isPending}
      disabled={changedMarks.length === 0}
      onPress={() => userId && saveMarks.mutate(userId)}
    />
  );
}
