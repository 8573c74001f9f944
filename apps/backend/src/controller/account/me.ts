import { listHealthChanges } from '@gym/core/contracts/health';
import { changeMe, deleteMe, getMe } from '@gym/core/contracts/me';
import type { FastifyInstance } from 'fastify';

import { deleteAccount } from '../../service/account/deletion';
import { healthChangesOf } from '../../service/account/healthChanges';
import { changeProfile, describeUser } from '../../service/account/profile';
import type { Context } from '../../service/context';
import { route } from '../http/route';

export function meRoutes(app: FastifyInstance, ctx: Context): void {
  route(app, getMe, ({ viewer }) => describeUser(ctx, viewer));
  route(app, changeMe, ({ viewer, body }) => changeProfile(ctx, viewer, body));
  route(app, deleteMe, ({ viewer, body }) => deleteAccount(ctx, viewer, body.nickname));
  route(app, listHealthChanges, ({ viewer }) => healthChangesOf(ctx, viewer));
}
