import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';
import { putRows } from '@/core/data/table';
import * as actions from './actions';
import { emptyData, type DeviceData, type Status } from './state';
import { afterPull, afterPush, afterRestore, enqueue } from './sync/rebase';
import { discardRefusal, withoutFixedRefusals } from './sync/refusals';

const UNLOADED = emptyData({ deviceId: '', userId: '' });
const STARTING: Status = { link: 'unknown', progress: null, saveFailed: false };

// Plain reducers: Immer would walk and freeze every record, and the tables copy their own pages.
function data(state = UNLOADED, action: UnknownAction): DeviceData {
  if (actions.committed.match(action)) {
    const { db, changes, clock } = action.payload;
    return {
      ...state,
      db,
      queue: enqueue(state.queue, changes),
      refusals: withoutFixedRefusals(state.refusals, changes),
      meta: { ...state.meta, clock },
    };
  }
  if (actions.pushed.match(action)) return afterPush(state, action.payload);
  if (actions.pulled.match(action)) return afterPull(state, action.payload);
  if (actions.serverRestored.match(action)) return afterRestore(state, action.payload);
  if (actions.refusalDiscarded.match(action)) return discardRefusal(state, action.payload);
  if (actions.lockChanged.match(action)) {
    return { ...state, meta: { ...state.meta, locked: action.payload } };
  }
  if (actions.fileChanged.match(action)) {
    return { ...state, files: putRows(state.files, [action.payload]) };
  }
  if (actions.jobChanged.match(action)) {
    return { ...state, jobs: putRows(state.jobs, [action.payload]) };
  }
  return state;
}

function status(state = STARTING, action: UnknownAction): Status {
  if (!actions.statusChanged.match(action)) return state;
  const next = { ...state, ...action.payload };
  return equal(next, state) ? state : next;
}

export const rootReducer = combineReducers({ data, status });
