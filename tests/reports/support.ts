import type {ReportReply, ReportRequest, ReportType} from '@pos/core';
import {call, expectOk} from '../support/accounts';

type Asker = {server: {url: string}; owner: {token: string}};

function routeOf(type: string, request: Partial<ReportRequest>) {
  const given = Object.entries(request).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  return `GET /reports/${type}?${query.toString()}`;
}

export const report = ({server, owner}: Asker, type: ReportType, request: ReportRequest) =>
  expectOk<ReportReply>(server.url, routeOf(type, request), {token: owner.token});

/** The status and the error code. */
export async function refusal({server, owner}: Asker, type: string, request: object) {
  const route = routeOf(type, request);
  const {status, body} = await call<{error?: {code: string}}>(server.url, route, owner);
  return `${status} ${body.error?.code}`;
}

/** The last page, with the rows of every page. */
export async function everyPage(asker: Asker, type: ReportType, request: ReportRequest) {
  let page = await report(asker, type, request);
  const rows = [...page.rows];
  while (page.next !== null) {
    page = await report(asker, type, {...request, offset: page.next});
    rows.push(...page.rows);
  }
  return {...page, rows};
}
