import { z } from 'zod';

import { id, idParams, instant, localDate, localTime, text } from './common';
import { endpoint } from './endpoint';

const MESSAGE_CHARACTERS = 1000;

/** Counted in code points, so that an emoji is one character. */
export function charactersOver(typed: string): number {
  return Math.max(0, [...typed].length - MESSAGE_CHARACTERS);
}

export const messageText = text(MESSAGE_CHARACTERS * 8)
  .min(1, 'Write a message first.')
  .refine((value) => charactersOver(value) === 0, 'A message has 1,000 characters at most.');

/** The gym's channel has the gym's id, and a team's channel the team's. */
export const channel = z.object({ id, kind: z.enum(['gym', 'team']), name: z.string() });
export type Channel = z.infer<typeof channel>;

export const message = z.object({
  id,
  channelId: id,
  senderId: id,
  senderName: z.string(),
  senderIsStaff: z.boolean(),
  text: z.string(),
  sentAt: instant,
  localDate,
  localTime,
  /** Orders a channel's messages. */
  position: z.int(),
  /** True only in the staff's queue: members never receive a hidden message. */
  hidden: z.boolean(),
});
export type Message = z.infer<typeof message>;

/** A `chat` frame on the member's stream. A null `message` withdraws it from the screen. */
export const chatFrameData = z.object({
  channelId: id,
  messageId: id,
  message: message.nullable(),
});
export type ChatFrameData = z.infer<typeof chatFrameData>;

export const listChannels = endpoint({
  method: 'GET',
  path: '/channels',
  summary: "The gym's channel, and that of the member's team",
  access: 'member',
  response: z.object({ items: z.array(channel) }),
});

export const messagePage = z.object({ items: z.array(message), nextCursor: z.string().nullable() });
export type MessagePage = z.infer<typeof messagePage>;

export const listMessages = endpoint({
  method: 'GET',
  path: '/channels/:id/messages',
  summary: "A channel's messages, newest first",
  access: 'member',
  params: idParams,
  query: z.object({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
    limit: z.coerce.number<number>().int().min(1).max(100).default(40),
  }),
  response: messagePage,
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/channels/:id/messages',
  summary: 'Send a message. The same `requestId` again gives the first one back',
  access: 'activeMember',
  params: idParams,
  body: z.object({ text: messageText, requestId: id.optional() }),
  response: message,
  status: 201,
});

export const REPORT_REASONS = ['spam', 'abuse', 'other'] as const;
export const reportReason = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReason>;

export const report = z.object({
  id,
  messageId: id,
  reporterId: id,
  reason: reportReason,
  status: z.enum(['open', 'reviewed']),
});
export type Report = z.infer<typeof report>;

export const reportMessage = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a message. Three different reporters hide it until staff review it',
  access: 'member',
  body: z.object({ messageId: id, reason: reportReason }),
  response: report,
  status: 201,
});

export const reportedMessage = z.object({
  message,
  /** Null in the gym's channel. */
  teamName: z.string().nullable(),
  /** One for each open report. Reporters are not named. */
  reasons: z.array(reportReason),
});
export type ReportedMessage = z.infer<typeof reportedMessage>;

export const listReported = endpoint({
  method: 'GET',
  path: '/reports',
  summary: 'Messages with open reports, hidden ones first',
  access: 'staff',
  response: z.object({ items: z.array(reportedMessage) }),
});

export const verdict = z.enum(['restore', 'remove']);
export type Verdict = z.infer<typeof verdict>;

export const reviewMessage = endpoint({
  method: 'POST',
  path: '/messages/:id/review',
  summary: 'Restore or remove a message, closing its reports',
  access: 'staff',
  params: idParams,
  body: z.object({ verdict }),
});

export const blockedMember = z.object({ userId: id, displayName: z.string() });
export type BlockedMember = z.infer<typeof blockedMember>;

export const listBlocks = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'The members whom this member blocked',
  access: 'member',
  response: z.object({ items: z.array(blockedMember) }),
});

export const blockMember = endpoint({
  method: 'POST',
  path: '/blocks',
  summary: "Hide two members' messages from each other",
  access: 'member',
  body: z.object({ userId: id.toLowerCase() }),
});

export const unblockMember = endpoint({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: "Lift a block, by the blocked member's id",
  access: 'member',
  params: idParams,
});
