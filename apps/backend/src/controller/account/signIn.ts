import { refreshTokens, requestCode, signOut, verifyCode } from '@gym/core/contracts/auth';
import type { FastifyInstance } from 'fastify';

import { redeemCode } from '../../service/account/redeemCode';
import { sendCode } from '../../service/account/sendCode';
import type { Context } from '../../service/context';
import { closeSession, refreshSession } from '../../service/sessions';
import { route } from '../http/route';

export function signInRoutes(app: FastifyInstance, ctx: Context): void {
  route(app, requestCode, ({ body, request }) => sendCode(ctx, body.email, request.ip));
  route(app, verifyCode, ({ body }) => redeemCode(ctx, body));
  route(app, refreshTokens, ({ body }) => refreshSession(ctx, body.refreshToken));
  route(app, signOut, ({ body }) => closeSession(ctx, body.refreshToken));
}
