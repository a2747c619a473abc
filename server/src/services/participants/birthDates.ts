import { RuleError } from '../../utils/errors.js';

export function assertBirthDateNotFuture(
  birthDate: string | null | undefined,
  today: string,
): void {
  if (birthDate && birthDate > today) {
    throw new RuleError('birth_date_in_future', `birthDate is after today=${today}`, {
      field: 'birthDate',
    });
  }
}
