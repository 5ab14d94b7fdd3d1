import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function IconNote({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size="sm" color="secondaryText" />
      <Text variant="caption" color="secondaryText" flex>
        {message}
      </Text>
    </Row>
  );
}
