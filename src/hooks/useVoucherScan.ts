import { useIdempotentMutation } from './useApiMutation';

export function useVoucherScan() {
  return useIdempotentMutation({
    send: (api, qrPayload: string, header) =>
      api.POST('/staff/vouchers/scan', { params: { header }, body: { qrPayload } }),
  });
}
