import {
  type ApplicationAnswers,
  type ApplicationForm,
  CONSENTS,
  type SignatureForm,
} from '@car-marketplace/contract/loans/forms';
import type { LoanTerms } from '@car-marketplace/contract/loans/limits';
import type { LoanApplication } from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import {
  type QueryKey,
  queryOptions,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUser } from '../context/session';
import { loanDraft, loanOnScreen } from '../services/loanDraft';
import { loans } from '../services/loans';
import { keptOffline } from '../services/offlineCache';
import { carKeys } from './catalog';
import { historyKeys } from './history';
import { useWrite, type WriteOptions } from './write';

export const loanKeys = {
  all: ['loans'],
  list: ['loans', 'list'],
  one: (id: string) => ['loans', id],
  programmes: ['programmes'],
} as const;

export const useProgrammes = () =>
  useQuery({ queryKey: loanKeys.programmes, queryFn: loans.programmes, ...keptOffline });

const consentTexts = queryOptions({ queryKey: ['loans', 'consents'], queryFn: loans.consents });

export const useConsentTexts = () => useQuery(consentTexts);

/** Lets the form follow the portal without another round trip. */
export const usePrefetchConsentTexts = () => usePrefetchQuery(consentTexts);

export function useLoanSummaries() {
  const enabled = useUser() !== null;
  return useQuery({ queryKey: loanKeys.list, queryFn: loans.summaries, enabled, ...keptOffline });
}

/** The user's loan whose car is not collected yet. An account has at most one. */
export function useSignedLoan() {
  return useLoanSummaries().data?.find(({ standing }) => standing === 'signed');
}

export const useLoan = (id: string) =>
  useQuery({ queryKey: loanKeys.one(id), queryFn: () => loans.read(id) });

export const useTimeline = (id: string) =>
  useQuery({ queryKey: [...loanKeys.one(id), 'timeline'], queryFn: () => loans.timeline(id) });

export const useSchedule = (id: string, offerId: string) =>
  useQuery({
    queryKey: ['loan-schedule', id, offerId],
    queryFn: () => loans.schedule(id, offerId),
  });

export const useContractTerms = (id: string, sha256: string) =>
  useQuery({ queryKey: ['contract-terms', sha256], queryFn: () => loans.contractTerms(id) });

/** How the car's history differs from the one in the contract with this hash. */
export const useHistoryChanges = (id: string, sha256: string) =>
  useQuery({
    queryKey: [...loanKeys.one(id), 'history-changes', sha256],
    queryFn: () => loans.historyChanges(id),
  });

export const useLoanDraft = (id: string) =>
  useQuery({ queryKey: ['loan-draft', id], queryFn: () => loanDraft.read(id), gcTime: 0 });

/** While an open application is on screen, a restart of the app comes back to it. */
export function useResumable(loanId: string): void {
  useEffect(() => {
    loanOnScreen.note(loanId);
    return loanOnScreen.forget;
  }, [loanId]);
}

type StepOptions<Input = void> = WriteOptions<LoanApplication, Input>;

/** A write that answers with the application, which is on screen at once. */
function useLoanWrite<Input = void>(
  send: (input: Input) => Promise<LoanApplication>,
  options: StepOptions<Input> = {},
  alsoRefreshes: QueryKey[] = [],
) {
  const queryClient = useQueryClient();
  return useWrite(send, {
    ...options,
    refreshes: [loanKeys.all, ...alsoRefreshes],
    showsReply: true,
    onSuccess(loan, input) {
      const queryKey = loanKeys.one(loan.id);
      // A read that began before the write would bring the previous step back.
      void queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, loan);
      options.onSuccess?.(loan, input);
    },
  });
}

/** Leads to the step that the application is now at, closing any screens above it. */
function useGoOn(): (loan: LoanApplication) => void {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate('Loan', { loanId: id }, { pop: true });
}

/** Starts or resumes the car's application. Terms from the calculator go into its form. */
export function useStartLoan() {
  async function start({ carId, terms }: { carId: string; terms?: LoanTerms | null }) {
    const loan = await loans.start(carId);
    if (terms) await loanDraft.save(loan.id, { ...(await loanDraft.read(loan.id)), ...terms });
    return loan;
  }
  return useLoanWrite(start, { onSuccess: useGoOn() }, [carKeys.all]);
}

export const usePortalUrl = (id: string, options: WriteOptions<string>) =>
  useWrite(() => loans.portalUrl(id), { ...options, refreshes: [loanKeys.one(id)] });

export const useCompleteIdentity = (id: string) =>
  useLoanWrite((proof: string) => loans.completeIdentity(id, proof), { inline: true });

export const useSubmitLoan = (id: string, options: StepOptions<ApplicationForm>) =>
  useLoanWrite((form: ApplicationForm) => loans.submit(id, form), {
    ...options,
    onSuccess: useGoOn(),
  });

/** Asks the lenders again, under the consents that came with the form. */
export const useResubmit = (id: string, options?: StepOptions<ApplicationAnswers>) =>
  useLoanWrite(
    (answers: ApplicationAnswers) => loans.submit(id, { ...answers, consents: [...CONSENTS] }),
    options,
  );

export const useSelectOffer = (id: string) =>
  useLoanWrite((offerId: string) => loans.select(id, offerId), { onSuccess: useGoOn() });

export const useResendCode = (id: string, options: StepOptions) =>
  useLoanWrite(() => loans.resendCode(id), options);

export const useSign = (id: string, options: StepOptions<SignatureForm>) =>
  useLoanWrite((form: SignatureForm) => loans.sign(id, form), options, [
    carKeys.all,
    historyKeys.all,
  ]);

export const useWithdraw = (id: string) =>
  useLoanWrite(() => loans.withdraw(id), {}, [carKeys.all]);

export const useOpenContract = (id: string) =>
  useWrite((number: string) => loans.openContract(id, number));

export const useOpenEvidence = (id: string) =>
  useWrite((number: string) => loans.openEvidence(id, number));
