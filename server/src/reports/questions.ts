import {
  runReport,
  todayAt,
  type Language,
  type ReportQuery,
  type ReportReply,
  type ReportType,
  type Today,
} from '@pos/core';
import type {Db} from '../db/tables';
import {listLiveRecords} from '../records/read';
import {sqlSource} from './sqlSource';

/** Plain data, so that it can be sent to a worker thread. The caller's rights are already checked. */
export type Question = {businessId: string; outletIds: string[]} & (
  {type: ReportType; query: ReportQuery} | {type: 'today'; now: number; language: Language}
);

export type AnswerTo<Q extends Question> = Q extends {type: 'today'} ? Today : ReportReply;

/** `db` must show one moment throughout, or the rows could disagree with the totals. */
export async function answer(db: Db, question: Question): Promise<Today | ReportReply> {
  const {businessId: id, outletIds} = question;
  const every = await listLiveRecords(db, id, 'outlet');
  const source = sqlSource(db, {id, outletIds: every.map(outlet => outlet.id)});
  const outlets = every.filter(outlet => outletIds.includes(outlet.id));
  return question.type === 'today'
    ? todayAt(outlets, question, source)
    : runReport(question.type, question.query, outlets, source);
}
