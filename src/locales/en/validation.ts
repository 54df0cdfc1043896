export const validation = {
  nameRequired: 'Enter a name.',
  tooLong: 'Use at most %{limit} characters.',
  invalidCharacter: 'This contains a broken character. Please type it again.',
  amountRequired: 'Enter an amount.',
  amountInvalid: 'Enter a number, such as %{example}.',
  tooManyDecimals: 'Use at most two decimals.',
  amountZero: 'Enter an amount above zero.',
  amountTooLarge: 'The most you can enter is %{limit}.',
  dateOutOfRange: 'Choose a date from 1970 to 2099.',
  emailInvalid: 'Enter an e-mail address, such as you@example.com.',
  currencyRemoved: 'You no longer use %{currency}. Choose a currency above.',
  accountRequired: 'Choose an account.',
};
