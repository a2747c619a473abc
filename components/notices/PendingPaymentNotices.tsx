// STUB: on the club's Finance overview
export function PendingPaymentNotices(_props: { clubId: string }): null {
  return null;
}
