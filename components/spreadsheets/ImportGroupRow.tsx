import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportGroup, ImportTarget } from '@/api/generated/api.schemas';
import { convertToGroupId, INDIVIDUAL_LESSONS } from '@/components/enrollment/useGroupOptions';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { joinDetails } from '@/utils/text';

import type { ImportWizard } from './useImportWizard';

interface ImportGroupRowProps {
  wizard: ImportWizard;
  group: ImportGroup;
  targets: ImportTarget[];
}

/** A group name from the file, with the club's group that its rows go to. */
export function ImportGroupRow({ wizard, group, targets }: ImportGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { clubId, options, updateOptions } = wizard;
  const { sourceName, rowCount, target } = group;
  const title = sourceName || t('spreadsheets.groups.withoutGroup');
  const fullGroupId = target?.isOverCapacity ? target.groupId : null;

  function describeOccupancy({
    memberCount,
    capacity,
    isOverCapacity,
  }: ImportTarget): string | undefined {
    if (capacity === null) return undefined;
    return t(`spreadsheets.groups.${isOverCapacity ? 'overCapacity' : 'occupancy'}`, {
      memberCount,
      capacity,
    });
  }

  function assignGroup(value: string): void {
    const otherAssignments = (options.groupAssignments ?? []).filter(
      (assignment) => assignment.sourceName !== sourceName,
    );
    const groupId = convertToGroupId(value);
    updateOptions({ groupAssignments: [...otherAssignments, { sourceName, groupId }] });
  }

  function openGroupEditor(): void {
    setIsSheetVisible(false);
    const initialValues = { name: sourceName, capacity: String(rowCount) };
    navigation.navigate(
      'GroupEditor',
      fullGroupId ? { clubId, groupId: fullGroupId } : { clubId, initialValues },
    );
  }

  const occupancy = target && describeOccupancy(target);
  return (
    <>
      <Row
        title={title}
        subtitle={joinDetails(
          t('spreadsheets.groups.rowCount', { count: rowCount }),
          target?.name !== sourceName && target?.name,
        )}
        onPress={() => setIsSheetVisible(true)}
      >
        {!target && <Badge tone="warning" icon="alert" label={t('spreadsheets.groups.unknown')} />}
        {occupancy ? <Badge tone={fullGroupId ? 'error' : 'success'} label={occupancy} /> : null}
      </Row>
      <OptionSheet
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={title}
        options={targets.map((option) => ({
          value: option.groupId ?? INDIVIDUAL_LESSONS,
          label: option.name,
          description: describeOccupancy(option),
        }))}
        value={target && (target.groupId ?? INDIVIDUAL_LESSONS)}
        onChange={assignGroup}
        footer={
          <Button
            variant="form"
            label={t(fullGroupId ? 'spreadsheets.groups.edit' : 'spreadsheets.groups.create')}
            onPress={openGroupEditor}
          />
        }
      />
    </>
  );
}
