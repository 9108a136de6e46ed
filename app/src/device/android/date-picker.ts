import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { LocalDate } from '@pos/contract/dates';
import type { Device } from '../device';

export const pickDate: Device['pickDate'] = ({ initial, max }) =>
  new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPhoneNoon(initial),
      maximumDate: toPhoneNoon(max),
      onValueChange: (_event, date) => resolve(toLocalDate(date)),
      onDismiss: () => resolve(null),
    });
  });

/** The picker works in the phone's time zone, which may differ from the deployment's. */
function toPhoneNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

function toLocalDate(date: Date): LocalDate {
  const utcMidnightMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMidnightMs).toISOString().slice(0, 10);
}
