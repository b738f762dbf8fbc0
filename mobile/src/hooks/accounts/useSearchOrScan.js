import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { verifyPass } from '../../api/accounts';
import { useSession } from '../../context/SessionContext';
import { extractPassCode } from '../../domain/accounts/passCodes';

const DEBOUNCE_DELAY_MS = 200;

/**
 * The state of a field that both searches and receives scans. After a pause in typing, a pass code
 * is verified and the field is cleared for the next one; any other input becomes `searchText`.
 * `verification` is null, or the latest scan in the shape of a query.
 */
export const useSearchOrScan = () => {
  const { api } = useSession();
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');
  // A mutation, because a cached verdict could admit a pass that has since been revoked.
  const { mutate, reset, isIdle, data, error, variables } = useMutation({
    mutationFn: passCode => verifyPass(api, passCode),
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      const passCode = extractPassCode(inputText);
      setSearchText(passCode ? '' : inputText.trim());
      if (passCode) {
        setInputText('');
        mutate(passCode);
      }
    }, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText, mutate]);

  return {
    inputText,
    searchText,
    changeInputText: text => {
      reset();
      setInputText(text);
    },
    verification: isIdle ? null : { data, error, refetch: () => mutate(variables) },
    dismissVerification: reset,
  };
};
