import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { CheckoutMethod } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';
import { formatProductId } from '@/utils/order';

import { useApiQuery } from './useApiQuery';
import { useWallet } from './useWallet';

export type CardAvailability = 'available' | 'unsupported' | 'noProduct';

/** A check without an answer counts as passed, since the server and the store repeat it. */
export function useCardAvailability(unitPriceCents = 0): CardAvailability {
  const { paymentService } = useServices();
  const { data: providers } = useApiQuery('/card-providers', {}, { isPersisted: true });
  const isSupported =
    paymentService.isAvailable && (providers?.includes(paymentService.provider) ?? true);
  const productId = formatProductId(unitPriceCents);
  const { data: hasProduct = true } = useQuery({
    queryKey: ['store-product', productId],
    queryFn: () => paymentService.hasProduct(productId),
    enabled: isSupported && unitPriceCents > 0,
  });
  if (!isSupported) return 'unsupported';
  return hasProduct ? 'available' : 'noProduct';
}

export type PaymentMethodChoice = ReturnType<typeof usePaymentMethod>;

/** Selects how to pay. Until the guest chooses, that is the wallet if it covers the total, or else the card. */
export function usePaymentMethod(
  unitPriceCents: number,
  quantity = 1,
  initialMethod?: CheckoutMethod,
) {
  const [chosenMethod, selectMethod] = useState(initialMethod);
  const cardAvailability = useCardAvailability(unitPriceCents);
  const { data: wallet } = useWallet();

  const totalCents = unitPriceCents * quantity;
  const missingCents = wallet ? Math.max(0, totalCents - wallet.balanceCents) : 0;
  const isWalletBlocked = Boolean(wallet?.shortfallCents);
  const isUsableByMethod = {
    card: cardAvailability === 'available',
    wallet: missingCents === 0 && !isWalletBlocked,
  };
  const defaultMethod = !isUsableByMethod.wallet && isUsableByMethod.card ? 'card' : 'wallet';
  const method = chosenMethod ?? defaultMethod;

  return {
    method,
    selectMethod,
    totalCents,
    cardAvailability,
    balanceCents: wallet?.balanceCents,
    missingCents,
    isWalletBlocked,
    canPay: totalCents === 0 || isUsableByMethod[method],
  };
}
