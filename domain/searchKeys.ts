/** Text without letter case or accents, so that "muller" finds "Müller". */
export const searchKeyOf = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
