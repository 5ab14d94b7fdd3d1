export { AgendaEmptyState } from './components/AgendaEmptyState';
export { AgendaRow } from './components/AgendaRow';
export { BookingHero } from './components/BookingHero';
export { CalendarSubscriptionSheet } from './components/CalendarSubscriptionSheet';
export { EventAvailability } from './components/EventAvailability';
export { EventHero } from './components/EventHero';
export { TeamSchedule } from './components/TeamSchedule';
export { eventsRoutes } from './routes';
