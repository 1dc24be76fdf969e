import type { NumberFailure } from '../numbers';
import type { Field } from './values';

export type CellFailure =
  | NumberFailure
  | { kind: 'notADate' | 'unknownCondition' | 'unknownUnit' | 'damagedCode' }
  | { kind: 'formulaError' | 'uncalculated' };

export type Cause =
  | (CellFailure & { field: Field; value: string })
  | { kind: 'noTitle' | 'extraCells' | 'deletedSince' }
  | { kind: 'tooLong'; field: Field; most: number }
  | { kind: 'tooManyTags'; most: number }
  | { kind: 'sameId' | 'sameCode'; as: number }
  | { kind: 'codeTaken'; value: string; holder: string }
  | { kind: 'fewerThanOut'; out: number };

/** A row that is left out, and why. */
export interface Problem {
  row: number;
  title: string;
  causes: Cause[];
}
