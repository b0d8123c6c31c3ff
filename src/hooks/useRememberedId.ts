import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useAccountValue } from './useAccountValue';

/** A selection that outlasts a restart. `selectedId` is set only by a selection on this screen. */
export function useRememberedId(key: string) {
  const { crashReporter } = useServices();
  const { query, saveValue } = useAccountValue<string>(key);
  const [selectedId, setSelectedId] = useState<string>();

  function selectId(id: string) {
    setSelectedId(id);
    saveValue(id).catch(crashReporter.reportError);
  }

  return { selectedId, rememberedId: query.data, isRestoring: query.isPending, selectId };
}
