import { moscowDate } from '@car-marketplace/contract/loans/schedule';

import { DAY } from './flow';

const OK = '200';
const NOT_ALLOWED = '409 loan_step_not_allowed';

/**
 * The rules of a loan for one car, written again without a database. An action changes the model and
 * returns the answer that the server must give. Time is in seconds.
 */
export class LoanModel {
  carStatus = 'available';
  /** Each buyer's latest application. */
  loans = [];
  findings = 0;
  now = 0;

  isOpen = loan => loan && loan.status !== 'signed' && loan.status !== 'expired';
  today = () => moscowDate(new Date(this.now * 1000));

  moveTo(now) {
    this.now = now;
    this.expire('lapsed', loan => now >= loan.activeAt + 21 * DAY);
  }

  expire(reason, which = () => true) {
    for (const loan of this.loans.filter(this.isOpen).filter(which)) {
      Object.assign(loan, { status: 'expired', reason });
    }
  }

  refusalUnless(loan, ...statuses) {
    if (loan.status === 'expired') return '409 loan_expired';
    return statuses.includes(loan.status) ? null : NOT_ALLOWED;
  }

  identityRefusal(loan) {
    return this.now < loan.verifiedAt + DAY ? null : '409 identity_required';
  }

  dateRefusal(loan) {
    return loan.date === this.today() ? null : '409 contract_outdated';
  }

  succeed(loan, changes) {
    Object.assign(loan, { activeAt: this.now, ...changes });
    return OK;
  }

  start(buyer) {
    if (this.carStatus !== 'available') return '409 car_unavailable';
    if (this.isOpen(this.loans[buyer])) return OK;
    this.loans[buyer] = { reason: null, handover: null, attempts: 0, resends: 0, contracts: 0 };
    return this.succeed(this.loans[buyer], { status: 'draft', verifiedAt: -Infinity });
  }

  verify(loan) {
    return (
      this.refusalUnless(loan, 'draft', 'approved', 'declined', 'offer_selected') ??
      this.succeed(loan, { verifiedAt: this.now })
    );
  }

  submit(loan, decision = { status: 'approved', reason: null }) {
    return (
      this.refusalUnless(loan, 'draft', 'approved', 'declined', 'offer_selected') ??
      this.identityRefusal(loan) ??
      this.succeed(loan, decision)
    );
  }

  submitUnemployed(loan) {
    return this.submit(loan, { status: 'declined', reason: 'employment' });
  }

  select(loan) {
    return (
      this.refusalUnless(loan, 'approved', 'offer_selected') ??
      this.identityRefusal(loan) ??
      (loan.contracts === 10 ? '409 too_many_contracts' : null) ??
      this.succeed(loan, {
        status: 'offer_selected',
        contracts: loan.contracts + 1,
        date: this.today(),
        findings: this.findings,
        sentAt: this.now,
      })
    );
  }

  resend(loan) {
    return (
      this.refusalUnless(loan, 'offer_selected') ??
      this.dateRefusal(loan) ??
      this.identityRefusal(loan) ??
      (loan.resends === 5 ? '409 too_many_resends' : null) ??
      (this.now < loan.sentAt + 60 ? '429 rate_limited' : null) ??
      this.succeed(loan, { resends: loan.resends + 1, sentAt: this.now })
    );
  }

  codeRefusal(loan) {
    return (
      this.refusalUnless(loan, 'offer_selected') ??
      (loan.findings === this.findings ? null : '409 history_changed') ??
      this.dateRefusal(loan) ??
      this.identityRefusal(loan) ??
      (this.now < loan.sentAt + 300 ? null : '400 code_expired')
    );
  }

  rightCode(loan) {
    if (loan.status === 'signed') return OK;
    const refusal = this.codeRefusal(loan);
    if (refusal) return refusal;
    this.succeed(loan, { status: 'signed', handover: 'pending' });
    this.carStatus = 'reserved';
    this.expire('car_unavailable');
    return OK;
  }

  wrongCode(loan) {
    const refusal = this.codeRefusal(loan);
    if (refusal) return refusal;
    if (++loan.attempts === 3) this.expire('too_many_codes', other => other === loan);
    return '400 wrong_code';
  }

  closeHandover(loan, handover) {
    if (loan.status !== 'signed') return '404 not_found';
    if (loan.handover === handover) return OK;
    if (loan.handover !== 'pending') return NOT_ALLOWED;
    this.carStatus = handover === 'completed' ? 'sold' : 'available';
    return this.succeed(loan, { handover });
  }

  withdraw(loan) {
    if (loan.status === 'signed') return this.closeHandover(loan, 'withdrawn');
    this.expire('withdrawn', other => other === loan);
    return loan.reason === 'withdrawn' ? OK : '409 loan_expired';
  }

  complete(loan) {
    return this.closeHandover(loan, 'completed');
  }

  cancel(loan) {
    return this.closeHandover(loan, 'cancelled');
  }

  reprice() {
    if (this.carStatus === 'reserved') return '409 car_held';
    this.expire('price_changed');
    return OK;
  }

  addFinding() {
    this.findings++;
    return OK;
  }
}
