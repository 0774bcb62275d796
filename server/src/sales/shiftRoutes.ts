import {field, type ShiftFile} from '@pos/core';
import * as z from 'zod';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import {readRecord} from '../records/read';
import type {Services} from '../services';
import {readAll, readOwn} from './lookUp';

export function shiftRoutes(api: Api, {db}: Services): void {
  api.get(
    '/shifts/:id',
    {
      config: {access: ['reports']},
      schema: {
        description: 'A shift with its cash movements.',
        params: z.object({id: field.id}),
      },
    },
    async (request): Promise<ShiftFile> => {
      const caller = staffCaller(request);
      const {businessId} = caller;
      const shift = await readOwn(db, caller, 'shift', request.params.id);
      const terminal = await readRecord(db, businessId, 'terminal', shift.terminalId);
      const movements = await readAll(db, businessId, 'cashMovement', shift.cashMovementIds);
      return {shift, movements, terminalName: terminal?.name ?? ''};
    },
  );
}
