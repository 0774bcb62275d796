import {joinTables} from './joinTables';
import {moveTable} from './moveTable';
import {resetTable} from './resetTable';
import {saveTable} from './saveTable';

export const tableOperations = {
  'table.save': saveTable,
  'table.move': moveTable,
  'table.join': joinTables,
  'table.reset': resetTable,
};
