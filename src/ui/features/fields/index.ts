export { clampBookableDate } from './bookableDates';
export { DateStrip } from './components/DateStrip';
export { MapCard, MapPin } from './components/MapCard';
export { ProgressBar } from './components/ProgressBar';
export { VenueHero } from './components/VenueHero';
export { VenuePhoto } from './components/VenuePhoto';
export {
  formatOpeningHours,
  formatPitchSize,
  formatSurface,
  PITCH_SIZE_OPTIONS,
} from './formatVenue';
export { useMapPack } from './hooks/useMapPack';
export { fieldsRoutes } from './routes';
export { FieldsScreen } from './screens/FieldsScreen';
