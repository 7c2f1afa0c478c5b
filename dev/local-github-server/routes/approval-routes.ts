import { text } from 'node:stream/consumers';

import { createTextReply, type Reply } from '../http/reply';
import type { Route, ServerRequest } from '../http/route';
import { HOUR_MS } from '../limits';
import type { ServerContext } from '../server-context';
import { renderApprovalForm, renderApprovalResult } from './approval-page';

/** The page where the user approves or denies a device code. */
export function createApprovalRoutes(context: ServerContext): Route[] {
  return [
    {
      method: 'GET',
      paths: ['/login/device'],
      handleRequest: () => {
        const userCode = context.authorization.findPendingCode()?.userCode;
        return createHtmlReply(200, renderApprovalForm({ userCode }));
      },
    },
    {
      method: 'POST',
      paths: ['/login/device'],
      handleRequest: (request) => submitDecision(context, request),
    },
  ];
}

async function submitDecision(context: ServerContext, request: ServerRequest): Promise<Reply> {
  const { authorization, rateLimiter, limits } = context;
  const retryAfterSec = rateLimiter.chargeSlidingWindows([
    { key: 'code submissions', limit: limits.codeSubmissionsPerHour, windowMs: HOUR_MS },
  ]);
  if (retryAfterSec !== null) {
    const error = 'Too many codes were entered. Try again later.';
    return createHtmlReply(429, renderApprovalForm({ error }));
  }

  const form = new URLSearchParams(await text(request.readBody()));
  const characters = (form.get('user_code') ?? '').toUpperCase().replace(/[^0-9A-Z]/g, '');
  const userCode = `${characters.slice(0, 4)}-${characters.slice(4)}`;
  if (!authorization.findPendingCode(userCode)) {
    const error = 'That code is wrong or has expired. Check the code in the app.';
    return createHtmlReply(422, renderApprovalForm({ userCode, error }));
  }

  const isApproved = form.get('decision') === 'approve';
  if (isApproved) authorization.approveCode(userCode);
  else authorization.denyCode(userCode);
  return createHtmlReply(200, renderApprovalResult(isApproved));
}

function createHtmlReply(status: number, html: string): Reply {
  return createTextReply(status, html, { 'content-type': 'text/html; charset=utf-8' });
}
