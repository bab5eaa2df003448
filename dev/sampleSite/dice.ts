const modulus = 2 ** 31 - 1;

/** Random numbers that come out the same on every run. */
export const createDice = () => {
  let state = 20_270_107;
  return {
    between: (min: number, max: number): number => {
      state = (state * 48_271) % modulus;
      return min + (state / modulus) * (max - min);
    },
  };
};

export type Dice = ReturnType<typeof createDice>;

export const rounded = (value: number, decimals: number): number =>
  Number(value.toFixed(decimals));
