export const home = {
  netWorth: 'Net worth',
};
