export const fieldsSizes = {
  map: 232,
  expandedMap: 400,
  venuePhoto: 160,
  dateCellWidth: 46,
  dateCellHeight: 56,
  slotCellHeight: 56,
  receiptIcon: 72,
  scheduleAxis: 40,
  scheduleColumn: 96,
  scheduleHour: 60,
  /** For a day with entries shorter than 45 minutes, which must stay large enough to tap. */
  tallScheduleHour: 96,
};

export const mapPinShadow = '0 1px 4px rgba(2, 6, 23, 0.35)';
