import { useTranslation } from 'react-i18next';
import { lazy, object } from 'yup';

import { venueResource } from '@/api/adminResources';
import type { Venue } from '@/api/schema';
import { createEmailRule, createOptionalTextRule, createRequiredTextRule } from '@/forms/rules';
import { useClubTimeZone } from '@/hooks/useAdminContent';

import { createChoiceRule } from './rules';
import { useEditor } from './useEditor';

export function useVenueEditor(entity: Venue | undefined) {
  const { t } = useTranslation();
  const defaultTimeZone = useClubTimeZone();
  return useEditor({
    resource: venueResource,
    entity,
    schema: object({
      name: createRequiredTextRule(t),
      address: createRequiredTextRule(t),
      timeZone: createChoiceRule(t),
      hours: createOptionalTextRule(),
      houseRules: createOptionalTextRule(),
      phone: createOptionalTextRule().matches(
        /^[0-9+()/. -]*$/,
        t('adminContent.venue.invalidPhone'),
      ),
      email: lazy((text: string) => (text.trim() ? createEmailRule(t) : createOptionalTextRule())),
    }),
    createValues: (venue) => ({
      name: venue?.name ?? '',
      address: venue?.address ?? '',
      timeZone: venue?.timeZone ?? defaultTimeZone,
      hours: venue?.hours ?? '',
      houseRules: venue?.houseRules ?? '',
      phone: venue?.phone ?? '',
      email: venue?.email ?? '',
    }),
    createInput: (output) => output,
  });
}
