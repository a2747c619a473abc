import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

export interface Fact {
  icon: IconName;
  title: string;
  text: string;
}

interface FactListProps {
  title: string;
  facts: Fact[];
  iconTone?: Tone;
}

export function FactList({ title, facts, iconTone = 'primary' }: FactListProps): ReactElement {
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <Card variant="filled">
        <Stack gap="lg">
          {facts.map((fact, index) => (
            <Inline key={index} gap="md" align="flex-start">
              <Icon name={fact.icon} tone={iconTone} />
              <Stack fill gap="xxs">
                <Text variant="bodyBold">{fact.title}</Text>
                <Text tone="secondary">{fact.text}</Text>
              </Stack>
            </Inline>
          ))}
        </Stack>
      </Card>
    </Stack>
  );
}
