import { formatCount, plural } from './common';

export const tutorialsText = {
  title: 'Tutorials',
  noun: 'tutorial',
  needing: 'Tutorials that need it',
  summary: (steps: number, items: number): string =>
    plural(steps, 'step') + (items > 0 ? ` · ${plural(items, 'required item')}` : ''),
  add: 'New tutorial',
  empty: {
    title: 'No tutorials yet',
    message:
      'Write down how something is built, step by step. Your crew can follow it on site with no signal.',
  },
  requiredItems: 'Required items',
};

export const tutorialEditorText = {
  edit: 'Edit tutorial',
  name: 'Title',
  nameExample: 'Such as Build the flower arch',
  step: (number: number): string => `Step ${number}`,
  stepPlaceholder: 'What to do',
  photo: (number: number): string => `Photo for step ${number}`,
  addStep: 'Add step',
  moveUp: (number: number): string => `Move step ${number} up`,
  moveDown: (number: number): string => `Move step ${number} down`,
  removeStep: (number: number): string => `Remove step ${number}`,
  removeStepQuestion: (number: number): string => `Remove step ${number}?`,
  noSteps: 'Write at least one step',
  addItems: 'Add items',
  removeItem: (title: string): string => `Remove ${title}`,
  tooManyItems: (most: number): string => `A tutorial can require at most ${most} items`,
  saved: 'Tutorial saved',
};

export const playerText = {
  position: (step: number, steps: number): string => `Step ${step} of ${steps}`,
  progress: 'Progress',
  previous: 'Previous',
  next: 'Next step',
  finish: 'Finish',
  noSteps: 'This tutorial has no steps. Edit it to add one.',
  checklist: (ready: number, all: number): string => `Required items · ${ready} of ${all} ready`,
  available: (count: number): string => `${formatCount(count)} available`,
  open: (title: string): string => `Open ${title}`,
  delete: 'Delete tutorial',
  deleted: 'Tutorial deleted',
};
