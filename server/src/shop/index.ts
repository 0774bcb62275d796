import type {Area} from '../area';
import {directoryMigrations, listOutlets} from './directory';

export const shopArea: Area = {migrations: directoryMigrations, project: listOutlets};
