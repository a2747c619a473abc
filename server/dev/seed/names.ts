// prettier-ignore
const CHILD_NAMES = ['Анна', 'Данило', 'Іванна', 'Максим', 'Соломія', 'Єва', 'Назар', 'Злата', 'Дарина', 'Остап', 'Мар’яна', 'Вероніка', 'Тимофій', 'Поліна', 'Ярина', 'Матвій', 'Емілія'];
// prettier-ignore
const ADULT_NAMES = ['Оксана', 'Юлія', 'Сергій', 'Катерина', 'Марина', 'Богдан', 'Тетяна', 'Ольга', 'Роман', 'Вікторія', 'Галина'];
// prettier-ignore
const SURNAMES = ['Гриценко', 'Кравець', 'Лисенко', 'Мороз', 'Петренко', 'Савчук', 'Ткаченко', 'Іваненко', 'Олійник', 'Руденко', 'Бойко', 'Євтушенко', 'Поліщук', 'Марченко', 'Дяченко', 'Яремчук', 'Захарченко', 'Чумак', 'Федорук', 'Шевченко', 'Антонюк', 'Власенко', 'Нестеренко'];

// The lists have coprime lengths, so names stay distinct for the first 250 indexes.
function createName(firstNames: string[], index: number): string {
  return `${firstNames[index % firstNames.length]} ${SURNAMES[index % SURNAMES.length]}`;
}

export function createChildName(index: number): string {
  return createName(CHILD_NAMES, index);
}

/** Shares the surname of the child with the same `index`. */
export function createAdultName(index: number): string {
  return createName(ADULT_NAMES, index);
}
