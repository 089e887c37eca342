export const auth = {
  "title": "Sign in",
  "heading": "Sign in",
  "phoneTitle": "Your phone number",
  "phoneHint": "We will text you a code. If you are new here, that also creates your account.",
  "phone": "Phone number",
  "getCode": "Get code",
  "codeTitle": "Enter the code",
  "codeHint": "We sent it to {{phone}}",
  "code": "SMS code",
  "resendIn": "You can ask for a new code in {{time}}",
  "resend": "Send a new code",
  "resent": "We sent a new code",
  "changePhone": "Change number",
  "sessionEnded": "Your session has ended. Please sign in again."
};
