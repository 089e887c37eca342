export const profile = {
  "guestHint": "Sign in to apply for a loan, sell your car or book a service.",
  "addName": "Add your name",
  "details": "Personal details",
  "name": "Name",
  "city": "City",
  "cityHint": "Maps open here when your location is off.",
  "language": "Language",
  "theme": "Theme",
  "choices": {
    "system": "Same as device",
    "en": "English",
    "ru": "Русский",
    "light": "Light",
    "dark": "Dark"
  },
  "staffMode": "Staff mode",
  "signOut": "Sign out",
  "signOutQuestion": "Sign out?",
  "signOutHint": "Your records stay in your account and are removed from this device.",
  "signOutConfirm": "Yes, sign out",
  "erase": "Delete account",
  "eraseQuestion": "Delete your account?",
  "eraseHint": "Your personal data, cars, searches and chats will be erased. We have to keep signed loan contracts. This cannot be undone.",
  "eraseConfirm": "Delete for good",
  "erased": "Your account has been deleted"
};
