/** Text without letter case or accents, so that "muller" finds "Müller". */
export const searchKeyOf = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export const searchWordsOf = (typed: string): string[] =>
  searchKeyOf(typed).split(/\s+/).filter(Boolean);

export const holdsEveryWord = (text: string, words: string[]): boolean => {
  const key = searchKeyOf(text);
  return words.every(word => key.includes(word));
};
