export { moveNorth } from '@/dev/factories/coordinates';
