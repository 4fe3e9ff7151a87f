export { dayText, longDayText, momentText, whenText } from '@storelog/domain/dateWording';
