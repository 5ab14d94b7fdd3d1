import type { ReactNode } from 'react';
import { Column, Row, TimeField } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

const MIDNIGHT = '00:00';

type TimeRangeFieldsProps = {
  startTime: string;
  endTime: string;
  onStartChange(localTime: string): void;
  onEndChange(localTime: string): void;
};

export function TimeRangeFields({
  startTime,
  endTime,
  onStartChange,
  onEndChange,
}: TimeRangeFieldsProps): ReactNode {
  // The API also writes a closing time of midnight as "24:00", which the picker does not offer.
  const pickerEndTime = endTime === '24:00' ? MIDNIGHT : endTime;
  const endsNextDay = pickerEndTime !== MIDNIGHT && pickerEndTime <= startTime;
  return (
    <Row gap="md" align="flex-start">
      <Column flex>
        <TimeField label={t('venueAdmin.from')} value={startTime} onChange={onStartChange} />
      </Column>
      <Column flex>
        <TimeField
          label={t('venueAdmin.until')}
          hint={endsNextDay ? t('venueAdmin.endsNextDay') : undefined}
          value={pickerEndTime}
          onChange={onEndChange}
        />
      </Column>
    </Row>
  );
}
