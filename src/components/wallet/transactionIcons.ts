import type { IconName } from '@/components/ui/Icon';
import type { TransactionKind } from '@/utils/walletTransaction';

export const transactionIcons: Record<TransactionKind, IconName> = {
  charge: 'local-bar',
  tickets: 'confirmation-number',
  vipDeposit: 'weekend',
  topup: 'add',
  refund: 'undo',
  ticketRefund: 'undo',
  vipDepositRefund: 'undo',
  reversal: 'undo',
  coinRedeem: 'redeem',
  prize: 'emoji-events',
  payout: 'payments',
  chargeback: 'credit-card-off',
  forfeit: 'remove',
};
