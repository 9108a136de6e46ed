export { DayCloseScreen as default } from '../../features/day-close/day-close-screen';
