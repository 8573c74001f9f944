import type { AccountChoice, verifyCode } from '@gym/core/contracts/auth';
import { CODE_DIGITS } from '@gym/core/contracts/auth';
import type { ParsedRequestOf, ResponseOf } from '@gym/core/contracts/endpoint';
import { MINUTE_MS } from '@gym/core/rules/time';
import { ageOn, YOUNGEST_AGE } from '@gym/core/rules/zones';

import type { CodeLedger, SentCode } from '../../model/codeLedger';
import {
  EMPTY_LEDGER,
  LEDGER_KEPT_MS,
  standingOf,
  triesUsedUp,
  waitForCodeMs,
  waitForTryMs,
  withCode,
  withCodesVoided,
  withoutCode,
  withWrongTry,
} from '../../model/codeLedger';
import { Refusal } from '../../model/refusal';
import type { Account } from '../../repository/account/profiles';
import { findMailbox, swapLedger } from '../../repository/account/codeLedgers';
import { networkOf } from '../../security/networks';
import { drawDigits, keyedHash } from '../../security/secrets';
import type { Context } from '../context';
import { todayAt } from '../gyms';
import type { RateLimit } from '../rateLimits';
import { mustWait, requireAllowance, spendAllowance } from '../rateLimits';
import { openSession } from '../sessions';
import { codeMail } from './codeMail';
import { describeUser } from './profile';

const UNKNOWN_EMAILS: RateLimit = {
  name: 'unknown-emails',
  uses: 60,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many unknown emails were tried from this network. Try again later.',
};

type Decision<T> = { next: CodeLedger; outcome: T };

/**
 * Decides on an email's ledger as one atomic step. The outcome stands only if the ledger was still
 * as read, so requests in parallel, on any instance, count as if they had come one by one.
 * Null when the email has no account.
 */
async function decideOnLedger<T>(
  ctx: Context,
  email: string,
  decide: (ledger: CodeLedger, accounts: Account[], now: number) => Decision<T>,
): Promise<T | null> {
  const emailKey = keyedHash(ctx.settings.TOKEN_SECRET, 'email', email);
  for (;;) {
    const mailbox = await findMailbox(ctx.db, email, emailKey);
    if (!mailbox) return null;
    const now = ctx.clock.now();
    const { next, outcome } = decide(mailbox.ledger ?? EMPTY_LEDGER, mailbox.accounts, now);
    const swap = { emailKey, seen: mailbox.ledger, next, expiresAt: now + LEDGER_KEPT_MS };
    if (await swapLedger(ctx.db, swap)) return outcome;
  }
}

/** Bound to the account, so whoever is given the email later inherits nothing. */
function codeHash(ctx: Context, { member }: Account, code: string): string {
  return keyedHash(ctx.settings.TOKEN_SECRET, 'code', member.id, String(member.codeEpoch), code);
}

function requireTriesLeft(ledger: CodeLedger, now: number): void {
  const waitMs = waitForTryMs(ledger, now);
  if (waitMs > 0) throw mustWait(waitMs, 'Too many wrong codes for this email. Try again later.');
}

export async function sendCode(ctx: Context, email: string, address: string): Promise<void> {
  const network = networkOf(address);
  await requireAllowance(ctx, UNKNOWN_EMAILS, network);

  const code = drawDigits(CODE_DIGITS);
  const issued = await decideOnLedger(ctx, email, (ledger, accounts, now) => {
    const waitMs = waitForCodeMs(ledger, now);
    if (waitMs > 0) throw mustWait(waitMs, 'Too many codes were requested. Try again later.');
    const hashes = accounts.map((account) => codeHash(ctx, account, code));
    const gymNames = accounts.map(({ gym }) => gym.name);
    const sent: SentCode = { sentAt: now, hashes };
    return { next: withCode(ledger, sent), outcome: { sent, gymNames } };
  });
  if (!issued) {
    await spendAllowance(ctx, UNKNOWN_EMAILS, network);
    throw new Refusal(
      404,
      'no_gym_account',
      'No gym account uses this email; ask your front desk.',
    );
  }

  try {
    await ctx.mailer.send(codeMail(email, code, issued.gymNames));
  } catch (err) {
    ctx.log.warn({ err }, 'could not mail a sign-in code');
    await decideOnLedger(ctx, email, (ledger) => ({
      next: withoutCode(ledger, issued.sent),
      outcome: null,
    }));
    throw new Refusal(503, 'mail_unavailable', 'We could not send the email. Try again shortly.');
  }
}

function wrongCode(): Refusal {
  return new Refusal(401, 'wrong_code', 'That code is not right. Check it and try again.');
}

function chooseAccount(ctx: Context, opened: Account[], userId?: string): Account | Refusal {
  const [chosen, another] = opened.filter(({ member }) => !userId || member.id === userId);
  if (!chosen || another) {
    const accounts = opened
      .map(({ member, gym }) => ({
        userId: member.id,
        realName: member.realName,
        gymName: gym.name,
      }))
      .sort((a, b) => a.realName.localeCompare(b.realName) || a.gymName.localeCompare(b.gymName));
    const details: AccountChoice = { accounts };
    return new Refusal(409, 'choose_account', 'Choose which account to sign in to.', { details });
  }
  const { birthDate } = chosen.member;
  const age = ageOn({ birthDate, birthYear: null }, todayAt(ctx, chosen.gym));
  if (age === null || age >= YOUNGEST_AGE) return chosen;
  return new Refusal(
    403,
    'under_age',
    'This app is for members aged 13 or older. If your birth date is wrong, ask your front desk.',
  );
}

type Attempt = ParsedRequestOf<typeof verifyCode>['body'];

function judgeAttempt(
  ctx: Context,
  { code, userId }: Attempt,
  ledger: CodeLedger,
  accounts: Account[],
  now: number,
): Decision<Account | Refusal> {
  requireTriesLeft(ledger, now);
  const standings = accounts.map((each) => standingOf(ledger, codeHash(ctx, each, code), now));
  const opened = accounts.filter((_, index) => standings[index] === 'live');
  if (opened.length > 0) {
    const outcome = chooseAccount(ctx, opened, userId);
    return { next: outcome instanceof Refusal ? ledger : withCodesVoided(ledger), outcome };
  }
  if (standings.includes('expired')) {
    const outcome = new Refusal(401, 'code_expired', 'That code has expired. Request a new one.');
    return { next: ledger, outcome };
  }
  const next = withWrongTry(ledger, now);
  const outcome = triesUsedUp(next)
    ? new Refusal(401, 'too_many_tries', 'Too many wrong tries. Request a new code.')
    : wrongCode();
  return { next, outcome };
}

export async function redeemCode(
  ctx: Context,
  attempt: Attempt,
): Promise<ResponseOf<typeof verifyCode>> {
  if (!attempt.ageConfirmed) {
    throw new Refusal(400, 'age_not_confirmed', 'Confirm that you are 13 or older.');
  }
  const account = await decideOnLedger(ctx, attempt.email, (ledger, accounts, now) =>
    judgeAttempt(ctx, attempt, ledger, accounts, now),
  );
  if (!account) throw wrongCode();
  if (account instanceof Refusal) throw account;

  const { member, gym } = account;
  const [tokens, user] = await Promise.all([
    openSession(ctx, ctx.db, member.id, member.codeEpoch),
    describeUser(ctx, { gym, member: { ...member, ageConfirmed: true } }),
  ]);
  return { ...tokens, user };
}
