import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { currentToast, toast } from '../context/toasts';
import { useErrorText, useT } from '../i18n';
import { CallFailure, isUnanswered } from '../services/failure';
import { whenIdle } from '../utils/idle';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** Built by `fieldsOf`. Says whether the form had a field for every problem. */
type FieldSink = (problems: [name: string, problem: string][]) => boolean;

/** What a screen may tell a domain's write hook. */
export interface WriteOptions<Reply = unknown, Input = unknown> {
  onSuccess?: (reply: Reply, input: Input) => void;
  onError?: (error: Error, input: Input) => void;
  /** `fieldsOf(form)`: the server's field errors appear beside that form's fields. */
  fields?: FieldSink;
  /** The screen shows the failure itself, with `WriteError`, in place of a toast. */
  inline?: boolean;
}

interface Refreshes {
  /** The queries that the write makes out of date. */
  refreshes?: readonly QueryKey[];
  /** The reply itself goes on screen, so after a success those wait until it is drawn. */
  showsReply?: boolean;
}

export interface Write<Input = void> {
  /** Never throws, and ignores a second press while the first is under way. */
  run: (input: Input) => void;
  isPending: boolean;
  /** Why the last run failed, unless the form's fields already say so. */
  error: Error | null;
  /** Runs again with the last input. */
  retry: () => void;
  reset: () => void;
}

export function fieldsOf<Values extends FieldValues>(form: Form<Values>): FieldSink {
  return problems => {
    const known = problems.filter(([name]) => name in form.getValues());
    known.forEach(([name, message], position) =>
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: position === 0 }),
    );
    return known.length > 0 && known.length === problems.length;
  };
}

function fieldProblems(error: Error): [string, string][] {
  return error instanceof CallFailure ? Object.entries(error.fields) : [];
}

/** Every write goes through this. One that fails is shown, and is repeated only by the user. */
export function useWrite<Reply, Input = void>(
  send: (input: Input) => Promise<Reply>,
  options: WriteOptions<NoInfer<Reply>, NoInfer<Input>> & Refreshes = {},
): Write<Input> {
  const t = useT();
  const queryClient = useQueryClient();
  const errorText = useErrorText();
  const isRunning = useRef(false);
  const ownRetry = useRef<object>(undefined);
  const [shownByFields, setShownByFields] = useState<Error>();

  const mutation = useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: (reply, input) => options.onSuccess?.(reply, input),
    onError(error, input) {
      if (options.fields?.(fieldProblems(error))) setShownByFields(error);
      else if (!options.inline) announce(error, input);
      options.onError?.(error, input);
    },
    onSettled(_reply, error) {
      isRunning.current = false;
      const refreshAll = () => options.refreshes?.forEach(queryKey => void refresh(queryKey));
      // After a failure too: the screen may be out of date, or only the reply may have been lost.
      if (error || !options.showsReply) refreshAll();
      else whenIdle(refreshAll);
    },
  });

  /** Invalidating alone would keep a list's first read, which may have begun before the write. */
  async function refresh(queryKey: QueryKey) {
    await queryClient.cancelQueries({
      queryKey,
      predicate: query => query.state.data === undefined,
    });
    await queryClient.invalidateQueries({ queryKey });
  }

  function announce(error: Error, input: Input) {
    const retry = { label: t('common.retry'), onPress: () => run(input) };
    ownRetry.current = retry;
    toast(errorText(error), 'error', isUnanswered(error) ? retry : undefined);
  }

  function run(input: Input) {
    if (isRunning.current) return;
    isRunning.current = true;
    // An earlier try's Retry would now send the write a second time.
    if (ownRetry.current && currentToast.get()?.action === ownRetry.current) currentToast.set(null);
    mutation.mutate(input);
  }

  return {
    run,
    isPending: mutation.isPending,
    error: mutation.error === shownByFields ? null : mutation.error,
    retry() {
      if (mutation.isError) run(mutation.variables);
    },
    reset: mutation.reset,
  };
}
