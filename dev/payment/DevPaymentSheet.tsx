export function DevPaymentSheet() {
  return null;
}
