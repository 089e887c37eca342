export const auth = {
  title: 'Sign in',
  heading: 'Sign in',
  phoneTitle: 'Sign in to continue',
  phoneHint: 'We will text you a code. If you are new here, that also creates your account.',
  phone: 'Phone number',
  getCode: 'Get code',
  codeTitle: 'Enter the code',
  codeHint: 'We sent it to {{phone}}',
  code: 'SMS code',
  resendIn: 'You can ask for a new code in {{time}}',
  resend: 'Send a new code',
  resent: 'We sent a new code',
  errors: {
    wrong_code: 'Wrong code. Check the SMS and try again.',
    code_expired: 'This code is no longer valid. Ask for a new one.',
    session_ended: 'Your session has ended. Please sign in again.',
    account_in_use:
      'Something of yours is still in progress, such as a booking, a bid or a loan. Finish or cancel it first.',
  },
  changePhone: 'Change number',
};
