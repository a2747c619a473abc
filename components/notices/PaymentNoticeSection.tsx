// STUB: on the Charge screen: I have paid (family), confirm or decline (coach)
export function PaymentNoticeSection(_props: { chargeId: string }): null {
  return null;
}
