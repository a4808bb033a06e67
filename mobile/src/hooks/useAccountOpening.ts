import type { AccountUser } from '@class-notes/shared/accounts';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { runAccount, type AccountStep } from '../account/runAccount';
import type { LibraryHolder } from '../store/libraryQueries';
import { useFeedback } from './useFeedback';

export function useAccountOpening(serverUrl: string, user: AccountUser, holder: LibraryHolder): AccountStep {
  const dispatch = useDispatch();
  const { toast } = useFeedback();
  const [step, onStep] = useState<AccountStep>({ step: 'busy' });
  useEffect(
    () => runAccount({ serverUrl, user, holder, dispatch, toast, onStep }),
    [serverUrl, user, holder, dispatch, toast],
  );
  return step;
}
