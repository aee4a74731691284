import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadResult } from '@/storage/readDocument';

import { dataReplaced, documentRead, documentSaved } from './documentsSlice';

/** Ordered from most to least urgent. */
export const STORAGE_PROBLEM_KINDS = ['writeFailed', 'unreadable', 'damaged'] as const;

export type StorageProblemKind = (typeof STORAGE_PROBLEM_KINDS)[number];

type Problem = { name: string; kind: StorageProblemKind; isDismissed: boolean };

const initialState: Problem[] = [];

function addProblem(problems: Problem[], name: string, kind: StorageProblemKind): Problem[] {
  const isKnown = problems.some((problem) => problem.name === name && problem.kind === kind);
  return isKnown ? problems : [...problems, { name, kind, isDismissed: false }];
}

function removeProblem(problems: Problem[], name: string, kind: StorageProblemKind): Problem[] {
  const remaining = problems.filter((problem) => problem.name !== name || problem.kind !== kind);
  return remaining.length < problems.length ? remaining : problems;
}

function applyReadResult(problems: Problem[], { name, condition }: ReadResult): Problem[] {
  if (condition === 'unreadable') return addProblem(problems, name, 'unreadable');
  const remaining = removeProblem(problems, name, 'unreadable');
  return condition === 'damaged' ? addProblem(remaining, name, 'damaged') : remaining;
}

export const problemsSlice = createSlice({
  name: 'storageProblems',
  initialState,
  reducers: {
    documentSaveFailed: (problems, { payload }: PayloadAction<{ name: string }>) =>
      addProblem(problems, payload.name, 'writeFailed'),
    problemsDismissed: (problems) => problems.map((problem) => ({ ...problem, isDismissed: true })),
  },
  extraReducers: (builder) =>
    builder
      .addCase(documentRead, (problems, { payload }) => applyReadResult(problems, payload))
      .addCase(documentSaved, (problems, { payload }) =>
        removeProblem(problems, payload.name, 'writeFailed'),
      )
      .addCase(dataReplaced, (_problems, { payload }) => payload.reduce(applyReadResult, [])),
});

export const { documentSaveFailed, problemsDismissed } = problemsSlice.actions;
