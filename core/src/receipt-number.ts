/** Comes from the payment's id, so a receipt given with no signal already has its final number. */
export function receiptNumber(paymentId: string): string {
  return `${paymentId.slice(-8, -4)}-${paymentId.slice(-4)}`.toUpperCase();
}
