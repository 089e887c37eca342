import { EMPLOYMENTS } from '@car-marketplace/contract/loans/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseJson } from '../utils/json';
import { keychainEntry } from './device/keychain';

const amount = z.number().nullable();

const draftAnswers = z
  .object({
    incomeRub: amount,
    employment: z.enum(EMPLOYMENTS),
    employer: z.string(),
    otherPaymentsRub: amount,
    downPaymentRub: amount,
    termMonths: amount,
  })
  .partial();
export type DraftAnswers = z.infer<typeof draftAnswers>;

const storedDraft = z.object({ loanId: z.string(), answers: draftAnswers });

const entry = keychainEntry('loan-draft');
const ON_SCREEN_KEY = 'loan-on-screen';

// Where storage fails, the application still goes on. It only cannot be resumed as exactly.
const carryOn = () => undefined;

let newestText: string | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

/** Keychain calls may overtake each other, and the last keystroke must win. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  const turn = lastTurn.then(work).catch(carryOn);
  lastTurn = turn;
  return turn;
}

/** What was typed and not yet sent. It holds an income, so it is kept in the keychain. */
export const loanDraft = {
  async read(loanId: string): Promise<DraftAnswers> {
    const stored = storedDraft.safeParse(parseJson((await inTurn(entry.read)) ?? '')).data;
    return stored?.loanId === loanId ? stored.answers : {};
  },
  save(loanId: string, answers: DraftAnswers) {
    const text = JSON.stringify({ loanId, answers });
    newestText = text;
    // A slider makes drafts faster than a keychain takes them.
    return inTurn(async () => {
      if (text === newestText) await entry.write(text);
    });
  },
  discard: () => inTurn(entry.clear),
};

/** The id of the application on screen. Found at start, it means that the app was killed there. */
export const loanOnScreen = {
  read: () => AsyncStorage.getItem(ON_SCREEN_KEY).catch(carryOn),
  note: (loanId: string) => void AsyncStorage.setItem(ON_SCREEN_KEY, loanId).catch(carryOn),
  forget: () => void AsyncStorage.removeItem(ON_SCREEN_KEY).catch(carryOn),
};

export function forgetLoanInProgress(): void {
  loanOnScreen.forget();
  void loanDraft.discard();
}
