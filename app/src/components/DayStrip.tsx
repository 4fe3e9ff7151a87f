export { DayChooser as DayStrip } from './DayChooser';
