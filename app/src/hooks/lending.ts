import type { ProgrammeForm } from '@car-marketplace/contract/lenders/records';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { lending } from '../services/lending';
import { carKeys } from './catalog';
import { loanKeys } from './loans';
import { useWrite, type WriteOptions } from './write';

const HANDOVERS = ['handovers'];
const AFTER_HANDOVER = [HANDOVERS, loanKeys.all, carKeys.all];

export const useHandovers = (dealershipId: string | undefined) =>
  useInfiniteQuery({
    queryKey: [...HANDOVERS, dealershipId],
    queryFn: ({ pageParam }) => lending.handovers({ dealershipId, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

export const useCompleteHandover = (id: string, options: WriteOptions) =>
  useWrite(() => lending.complete(id), { ...options, refreshes: AFTER_HANDOVER });

export const useCancelHandover = (id: string, options: WriteOptions) =>
  useWrite((note: string) => lending.cancel(id, note), { ...options, refreshes: AFTER_HANDOVER });

export const useOpenSignedContract = () => useWrite(lending.openContract);

export const useOpenSignedEvidence = () => useWrite(lending.openEvidence);

export const useAllProgrammes = () =>
  useQuery({ queryKey: [...loanKeys.programmes, 'all'], queryFn: lending.programmes });

export const useSaveProgramme = (slug: string, options: WriteOptions) =>
  useWrite((form: ProgrammeForm) => lending.saveProgramme(slug, form), {
    ...options,
    refreshes: [loanKeys.programmes, carKeys.all],
  });
