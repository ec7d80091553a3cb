export { ClockDraftSheet as OffSiteSheet } from './ClockDraftSheet';
